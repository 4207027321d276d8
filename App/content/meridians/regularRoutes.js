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
        placeNear('anteriorAxillaryFold', 'anterior', { lateral: 42, superior: 35 }),
        ...listPoints('LU', 3, 11),
      ],
    },
  ],
  LI: [
    {
      through: [
        ...listPoints('LI', 1, 18),
        // Over the jaw and past the angle of the mouth, then across the philtrum.
        placeNear('ST5', 'lateral', { anterior: 10 }),
        placeNear('ST4', 'anterior', { superior: 6 }),
        'LI19',
        'GV26',
        { opposite: 'LI20' },
      ],
    },
  ],
  ST: [
    { through: listPoints('ST', 1, 8) },
    { through: ['ST5', ...listPoints('ST', 9, 45)], corners: ['ST39', 'ST40'] },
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
        placeNear('HT9', 'anterior', { proximal: 12, ulnar: 1 }),
        placeNear('HT9', 'radial', { anterior: 5, proximal: 1 }),
        'HT9',
      ],
    },
  ],
  SI: [{ through: listPoints('SI', 1, 19), corners: ['SI10', 'SI11', 'SI12', 'SI13', 'SI18'] }],
  BL: [
    {
      through: [...listPoints('BL', 1, 40), ...listPoints('BL', 55, 67)],
      corners: ['BL30', 'BL31', 'BL39', 'BL40'],
    },
    { through: ['BL10', ...listPoints('BL', 41, 54), 'BL40'] },
  ],
  KI: [{ through: [...listPoints('KI', 1, 8), 'SP6', ...listPoints('KI', 9, 27)] }],
  PC: [
    {
      through: [
        'PC1',
        // Above the anterior axillary fold.
        placeNear('anteriorAxillaryFold', 'anterior', { superior: 22 }),
        ...listPoints('PC', 2, 9),
      ],
    },
  ],
  TE: [
    {
      through: [
        'TE1',
        // Along the back of the ring finger.
        placeNear('TE1', 'posterior', { proximal: 40, radial: 4 }),
        ...listPoints('TE', 2, 23),
      ],
      corners: ['TE21'],
    },
  ],
  GB: [
    {
      through: [
        ...listPoints('GB', 1, 21),
        // In front of the shoulder.
        placeNear('LU1', 'anterior', { lateral: 12 }),
        placeNear('anteriorAxillaryFold', 'anterior', { medial: 10 }),
        ...listPoints('GB', 22, 44),
      ],
      corners: ['GB2', 'GB4', 'GB7', 'GB12', 'GB14', 'GB22', 'GB24', 'GB25', 'GB35', 'GB36'],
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
        ...listPoints('LR', 7, 14),
      ],
    },
  ],
};
