import { getChildElement, getMeridianPointCode, getMotherElement } from './pointLookup';

/** The meridian at its height in each hour, from 子 to 亥. */
const HOUR_MERIDIANS = [
  { meridianId: 'GB', element: 'wood' },
  { meridianId: 'LR', element: 'wood' },
  { meridianId: 'LU', element: 'metal' },
  { meridianId: 'LI', element: 'metal' },
  { meridianId: 'ST', element: 'earth' },
  { meridianId: 'SP', element: 'earth' },
  { meridianId: 'HT', element: 'fire' },
  { meridianId: 'SI', element: 'fire' },
  { meridianId: 'BL', element: 'water' },
  { meridianId: 'KI', element: 'water' },
  { meridianId: 'PC', element: 'fire' },
  { meridianId: 'TE', element: 'fire' },
];

/** A meridian is reduced at its son point in its own hour, and tonified at its mother in the next. */
export function calculateNazi(hourIndex) {
  const { meridianId, element } = HOUR_MERIDIANS[hourIndex];
  const previous = HOUR_MERIDIANS.at(hourIndex - 1);
  const motherElement = getMotherElement(previous.element);
  return {
    points: [
      { code: getMeridianPointCode(meridianId, getChildElement(element)), role: 'reduce' },
      { code: getMeridianPointCode(previous.meridianId, motherElement), role: 'tonify' },
      { code: getMeridianPointCode(meridianId, element), role: 'horary' },
      { code: getMeridianPointCode(meridianId, 'source'), role: 'source' },
    ],
    meridianId,
    previousMeridianId: previous.meridianId,
  };
}
