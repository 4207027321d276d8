import { listPoints, placeBetween, placeNear } from './routeSteps.js';

/** The surface routes of the eight extraordinary vessels, in the form of `REGULAR_ROUTES`. */
export const VESSEL_ROUTES = {
  GV: [{ through: [...listPoints('GV', 1, 24), 'GV24+', ...listPoints('GV', 25, 28)] }],
  CV: [{ through: listPoints('CV', 1, 24) }],
  chong: [
    { through: ['ST30', ...listPoints('KI', 11, 21)] },
    { through: ['CV1', 'ST30'] },
    { through: ['KI15', 'CV7'] },
  ],
  dai: [{ through: ['GV4', 'BL23', 'BL52', 'GB26', 'GB27', 'GB28', 'KI12', 'CV3'] }],
  yinwei: [
    {
      through: [
        'KI9',
        placeBetween('SP9', 'LR7', 0.5),
        placeBetween('SP11', 'LR10', 0.3),
        'SP13',
        'SP15',
        'SP16',
        'LR14',
        'CV22',
        'CV23',
      ],
    },
  ],
  yangwei: [
    {
      through: [
        'BL63',
        'GB35',
        placeNear('GB33', 'lateral', { posterior: 12 }),
        placeNear('greaterTrochanter', 'lateral', { posterior: 20 }),
        placeNear('GB25', 'lateral', { anterior: 5 }),
        placeNear('posteriorAxillaryFold', 'posterior', { medial: 25 }),
        'SI10',
        'TE15',
        'GB21',
        placeNear('GB12', 'lateral', { posterior: 8 }),
        placeNear('GB9', 'lateral', { inferior: 8 }),
        'ST8',
        ...listPoints('GB', 13, 20),
        'GV16',
        'GV15',
      ],
      corners: ['GB13', 'GB14', 'GB20', 'GV16'],
    },
  ],
  yinqiao: [
    {
      through: [
        'KI6',
        'KI8',
        placeBetween('LR8', 'KI10', 0.5),
        placeNear('LR10', 'anterior', { medial: 12 }),
        placeBetween('KI11', 'ST30', 0.5),
        placeBetween('KI16', 'ST25', 0.5),
        { type: 'chest', intercostalSpace: 4, lateralCun: 3 },
        placeBetween('ST11', 'ST12', 0.5),
        placeNear('ST9', 'anterior', { medial: 6 }),
        placeNear('ST4', 'anterior', { lateral: 8 }),
        'BL1',
      ],
    },
  ],
  yangqiao: [
    {
      through: [
        'BL62',
        'BL61',
        'BL59',
        placeNear('fibularHead', 'lateral', { posterior: 8 }),
        placeNear('GB31', 'lateral', { anterior: 15 }),
        'GB29',
        placeBetween('GB25', 'LR13', 0.4),
        placeNear('posteriorAxillaryFold', 'posterior', { medial: 12 }),
        'SI10',
        'LI15',
        'LI16',
        'ST9',
        'ST4',
        'ST3',
        'ST1',
        'BL1',
        placeBetween('BL4', 'GB15', 0.5),
        placeBetween('BL7', 'GB18', 0.5),
        placeBetween('BL9', 'GB19', 0.5),
        'GB20',
      ],
      corners: ['BL61', 'LI15'],
    },
  ],
};
