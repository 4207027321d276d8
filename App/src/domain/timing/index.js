export { METHOD_IDS } from './calculateHour';
export { calculateDaySchedule, calculateTiming, getNextOpenings } from './calculateTiming';
export { CITIES, searchCities } from './cities';
export { getStandardMeridian, isLongitudePlausible } from './longitude';
