import { listPoints, placeBetween, placeNear } from './routeSteps.js';

/** 8 cun above the medial malleolus: SP7 is at 6 cun, and SP8 at 10. */
const SP_LR_CROSSING = placeBetween('SP7', 'SP8', 0.5);

/**
 * The surface routes of the 12 regular meridians, on the left side and in the direction of flow.
 * A path is smooth except at its `corners`, where standard charts show a sharp turn.
 */
export const REGULAR_ROUTES = {
  LU: [
    {
      through: [
        'LU1',
        'LU2',
        // Over the anterior deltoid.
        placeNear('anteriorAxillaryFold', 'anterior', { lateral: 34, superior: 38 }),
        ...listPoints('LU', 3, 11),
      ],
      corners: ['LU2'],
    },
  ],
  LI: [
    {
      through: [
        ...listPoints('LI', 1, 16),
        'ST12',
        'LI17',
        'LI18',
        // Over the jaw and past the angle of the mouth, then across the philtrum.
        placeNear('ST5', 'lateral', { anterior: 16 }),
        placeNear('ST4', 'anterior', { lateral: 1, superior: 9 }),
        'LI19',
        'GV26',
        { opposite: placeNear('LI19', 'anterior', { superior: 6 }) },
        { opposite: 'LI20' },
      ],
    },
  ],
  ST: [
    { through: [...listPoints('ST', 1, 7), 'GB3', 'ST8'] },
    {
      through: ['ST5', ...listPoints('ST', 9, 45)],
      corners: ['ST11', 'ST12', 'ST30', 'ST31', 'ST39', 'ST40'],
    },
  ],
  SP: [
    {
      through: [...listPoints('SP', 1, 7), SP_LR_CROSSING, ...listPoints('SP', 8, 21)],
      corners: ['SP20'],
    },
  ],
  HT: [
    {
      through: [
        ...listPoints('HT', 1, 8),
        // Along the palmar side of the little finger.
        placeNear('HT9', 'anterior', { proximal: 14, ulnar: 1 }),
        placeNear('HT9', 'radial', { anterior: 5, proximal: 1 }),
        'HT9',
      ],
    },
  ],
  SI: [
    {
      through: [
        ...listPoints('SI', 1, 6),
        // Back onto the ulnar border.
        {
          type: 'segment',
          line: 'forearmUlnarBorder',
          origin: 'SI5',
          direction: 'above',
          offsetCun: 3,
        },
        ...listPoints('SI', 7, 15),
        'GV14',
        'SI16',
        'SI17',
        // Clear of ST6, which is not a crossing point.
        placeBetween('ST6', 'ST7', 0.2),
        'SI18',
        'SI19',
      ],
      corners: ['SI10', 'SI11', 'SI12', 'SI13', 'GV14', 'SI18'],
    },
  ],
  BL: [
    {
      through: [...listPoints('BL', 1, 40), ...listPoints('BL', 55, 67)],
      corners: ['BL3', 'BL4', 'BL30', 'BL31', 'BL39', 'BL40', 'BL61'],
    },
    {
      through: [
        'BL10',
        ...listPoints('BL', 41, 54),
        // Down the thigh lateral to the first line, which it crosses to rejoin at the knee.
        placeNear('BL36', 'posterior', { lateral: 32 }),
        placeNear('BL37', 'posterior', { lateral: 27 }),
        'BL40',
      ],
    },
  ],
  KI: [
    {
      through: [
        'KI1',
        'KI2',
        // Under the medial malleolus into the loop around the heel.
        placeBetween('medialMalleolus', 'KI6', 0.55),
        ...listPoints('KI', 3, 6),
        // Behind the malleolus again.
        placeBetween('medialMalleolus', 'KI3', 0.35),
        'KI7',
        'KI8',
        'SP6',
        'KI9',
        'KI10',
        // Up the inner thigh, behind LR.
        placeNear('LR9', 'medial', { posterior: 22 }),
        placeNear('LR10', 'anterior', { medial: 18 }),
        ...listPoints('KI', 11, 27),
      ],
      corners: ['KI6', 'KI7', 'KI8'],
    },
  ],
  PC: [
    {
      through: [
        'PC1',
        // Above the anterior axillary fold.
        placeNear('anteriorAxillaryFold', 'anterior', { superior: 22 }),
        ...listPoints('PC', 2, 8),
        // Along the middle of the middle finger.
        placeNear('PC9', 'anterior', { proximal: 66 }),
        'PC9',
      ],
    },
  ],
  TE: [
    {
      through: [
        'TE1',
        // Along the back of the ring finger.
        placeNear('TE1', 'posterior', { proximal: 40, radial: 6 }),
        ...listPoints('TE', 2, 14),
        'SI12',
        ...listPoints('TE', 15, 23),
      ],
      corners: ['TE6', 'TE7', 'TE21'],
    },
  ],
  GB: [
    {
      through: [
        ...listPoints('GB', 1, 3),
        // Up the temple in front of GB5.
        placeNear('GB5', 'lateral', { anterior: 10 }),
        ...listPoints('GB', 4, 12),
        // Back to the forehead in an arc outside GB8 to GB11.
        placeBetween('GB11', 'GB19', 0.3),
        placeNear('GB10', 'lateral', { posterior: 15, superior: 8 }),
        placeBetween('GB9', 'GB18', 0.35),
        ...listPoints('GB', 13, 21),
        'ST12',
        // Between the LU and SP lines to the front of the axilla.
        placeBetween('LU1', 'SP20', 0.45),
        placeNear('anteriorAxillaryFold', 'anterior', { medial: 10 }),
        'GB22',
        'GB23',
        // Clear of SP17.
        placeBetween('SP17', 'SP21', 0.45),
        ...listPoints('GB', 24, 44),
      ],
      corners: [
        'GB2',
        'GB4',
        'GB7',
        'GB12',
        'GB14',
        'GB21',
        'GB22',
        'GB24',
        'GB25',
        'GB30',
        'GB35',
        'GB36',
      ],
    },
  ],
  LR: [
    {
      through: [
        ...listPoints('LR', 1, 4),
        'SP6',
        'LR5',
        'LR6',
        SP_LR_CROSSING,
        ...listPoints('LR', 7, 12),
        'SP12',
        'SP13',
        // Back towards the genitals, then up the lower abdomen.
        ...listPoints('CV', 2, 4),
        // Clear of ST27 and SP15, which are not crossing points.
        placeBetween('ST26', 'ST27', 0.6),
        placeBetween('SP14', 'SP15', 0.7),
        'LR13',
        'LR14',
      ],
      corners: ['LR12', 'SP12', 'SP13', 'CV2', 'CV4', 'LR13'],
    },
  ],
};
