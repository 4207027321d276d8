import { listPoints, placeBetween, placeNear } from './routeSteps.js';

/** The surface routes of the eight extraordinary vessels, in the form of `REGULAR_ROUTES`. */
export const VESSEL_ROUTES = {
  GV: [
    {
      through: [
        ...listPoints('GV', 1, 24),
        'GV24+',
        ...listPoints('GV', 25, 27),
        // Around the upper lip to its inner side.
        { type: 'landmark', landmark: 'upperLipInferiorBorder' },
        'GV28',
      ],
    },
  ],
  CV: [{ through: listPoints('CV', 1, 24) }],
  chong: [
    {
      through: [
        'CV1',
        // Along the groin.
        placeNear('scrotumPosteriorBorder', 'inferior', { lateral: 5, anterior: 18 }),
        placeNear('pubicSymphysisInferiorBorder', 'anterior', { lateral: 27 }),
        'ST30',
      ],
    },
    {
      through: [
        'ST30',
        ...listPoints('KI', 11, 21),
        // Up the chest and the throat, and around the lips.
        { type: 'chest', intercostalSpace: 4, lateralCun: 0.8 },
        { type: 'chest', intercostalSpace: 1, lateralCun: 0.8 },
        placeNear('cricoidCartilage', 'anterior', { lateral: 10 }),
        placeNear('CV23', 'anterior', { lateral: 11 }),
        placeNear('CV24', 'anterior', { lateral: 20, inferior: 8 }),
        placeNear('mouthAngle', 'anterior', { lateral: 4 }),
        placeNear('GV27', 'anterior', { lateral: 14, superior: 2 }),
        placeBetween('GV26', 'GV27', 0.5),
      ],
      corners: ['KI11'],
    },
    { through: ['KI15', 'CV7'] },
  ],
  // Each half of the ring leaves the spine at L2 and meets the other below the umbilicus.
  dai: [
    {
      through: [
        'GV4',
        'BL23',
        'BL52',
        placeNear('GB25', 'lateral', { inferior: 14 }),
        'GB26',
        'GB27',
        'GB28',
        placeBetween('ST29', 'ST30', 0.55),
        placeBetween('KI12', 'KI11', 0.65),
        placeBetween('CV3', 'CV2', 0.65),
      ],
    },
  ],
  yinwei: [
    {
      through: [
        'KI9',
        // Up the inner knee and thigh.
        placeBetween('SP9', 'LR7', 0.5),
        placeBetween('SP11', 'LR10', 0.3),
        'SP13',
        'SP15',
        'SP16',
        'LR14',
        // Medial to the nipple.
        { type: 'chest', intercostalSpace: 4, lateralCun: 2.7 },
        'CV22',
        'CV23',
      ],
      corners: ['CV22'],
    },
  ],
  yangwei: [
    {
      through: [
        'BL63',
        'GB35',
        // Up the outer knee, the hip and the flank, and behind the axilla.
        placeNear('GB33', 'lateral', { posterior: 8 }),
        placeNear('greaterTrochanter', 'lateral', { posterior: 20 }),
        placeNear('GB25', 'lateral', { anterior: 5 }),
        placeNear('posteriorAxillaryFold', 'posterior', { medial: 25 }),
        'SI10',
        'TE15',
        'GB21',
        // Behind and above the ear.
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
        // Up the back of the inner leg and thigh to the genitals.
        placeNear('KI9', 'medial', { posterior: 10 }),
        placeBetween('LR8', 'KI10', 0.5),
        placeNear('LR10', 'anterior', { medial: 12 }),
        // Between KI and ST on the abdomen and the chest.
        placeBetween('KI11', 'ST30', 0.5),
        placeBetween('KI16', 'ST25', 0.5),
        { type: 'chest', intercostalSpace: 4, lateralCun: 2.4 },
        // Through the supraclavicular fossa, in front of ST9, and over the cheek.
        placeBetween('ST11', 'ST12', 0.3),
        placeNear('ST9', 'anterior', { medial: 3 }),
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
        // Up the outer leg and thigh.
        placeNear('fibularHead', 'lateral', { posterior: 22 }),
        placeNear('GB31', 'lateral', { anterior: 15 }),
        'GB29',
        // Up the flank and behind the axilla.
        placeBetween('GB25', 'LR13', 0.4),
        placeNear('posteriorAxillaryFold', 'posterior', { medial: 12 }),
        'SI10',
        'LI15',
        'LI16',
        'ST9',
        'ST4',
        'ST3',
        'ST1',
        // Below the lower eyelid.
        placeNear('ST1', 'anterior', { medial: 11, superior: 3 }),
        'BL1',
        // Over the head between BL and GB.
        placeBetween('BL4', 'GB15', 0.35),
        placeBetween('BL7', 'GB18', 0.35),
        placeBetween('BL9', 'GB19', 0.5),
        'GB20',
      ],
      corners: ['BL61', 'LI15', 'ST1'],
    },
  ],
};
