// Linggui Bafa and Feiteng Bafa, which both open one of the eight confluent points.
import { STEMS } from '../calendar';

// prettier-ignore
const COUPLED_POINT_CODES = {
  SP4: 'PC6', PC6: 'SP4', GB41: 'TE5', TE5: 'GB41',
  SI3: 'BL62', BL62: 'SI3', LU7: 'KI6', KI6: 'LU7',
};

/** 八法逐日干支歌 */
// prettier-ignore
const DAY_NUMBERS = {
  甲: 10, 己: 10, 辰: 10, 戌: 10, 丑: 10, 未: 10,
  乙: 9, 庚: 9, 申: 9, 酉: 9,
  丁: 8, 壬: 8, 寅: 8, 卯: 8,
  戊: 7, 癸: 7, 巳: 7, 午: 7, 丙: 7, 辛: 7, 亥: 7, 子: 7,
};

/** 八法临时干支歌 */
// prettier-ignore
const HOUR_NUMBERS = {
  甲: 9, 己: 9, 子: 9, 午: 9,
  乙: 8, 庚: 8, 丑: 8, 未: 8,
  丙: 7, 辛: 7, 寅: 7, 申: 7,
  丁: 6, 壬: 6, 卯: 6, 酉: 6,
  戊: 5, 癸: 5, 辰: 5, 戌: 5,
  巳: 4, 亥: 4,
};

/** 八法歌. Number 5, the centre, has no trigram and is lodged in 坤. */
const LINGGUI_PALACES = {
  1: { trigram: '坎', pointCode: 'BL62' },
  2: { trigram: '坤', pointCode: 'KI6' },
  3: { trigram: '震', pointCode: 'TE5' },
  4: { trigram: '巽', pointCode: 'GB41' },
  5: { trigram: '坤', pointCode: 'KI6' },
  6: { trigram: '乾', pointCode: 'SP4' },
  7: { trigram: '兑', pointCode: 'SI3' },
  8: { trigram: '艮', pointCode: 'PC6' },
  9: { trigram: '离', pointCode: 'LU7' },
};

/** 飞腾八法歌 of 针灸大全 */
const FEITENG_PALACES = {
  甲: { trigram: '乾', pointCode: 'SP4' },
  乙: { trigram: '坤', pointCode: 'BL62' },
  丙: { trigram: '艮', pointCode: 'PC6' },
  丁: { trigram: '兑', pointCode: 'KI6' },
  戊: { trigram: '坎', pointCode: 'GB41' },
  己: { trigram: '离', pointCode: 'LU7' },
  庚: { trigram: '震', pointCode: 'TE5' },
  辛: { trigram: '巽', pointCode: 'SI3' },
  壬: { trigram: '乾', pointCode: 'SP4' },
  癸: { trigram: '坤', pointCode: 'BL62' },
};

const YANG_DAY_DIVISOR = 9;
const YIN_DAY_DIVISOR = 6;

function getCoupledPoints(pointCode) {
  return [
    { code: pointCode, role: 'open' },
    { code: COUPLED_POINT_CODES[pointCode], role: 'coupled' },
  ];
}

export function calculateLinggui(dayPillar, hourPillar) {
  const addends = [
    DAY_NUMBERS[dayPillar[0]],
    DAY_NUMBERS[dayPillar[1]],
    HOUR_NUMBERS[hourPillar[0]],
    HOUR_NUMBERS[hourPillar[1]],
  ];
  const sum = addends[0] + addends[1] + addends[2] + addends[3];
  const isYangDay = STEMS.indexOf(dayPillar[0]) % 2 === 0;
  const divisor = isYangDay ? YANG_DAY_DIVISOR : YIN_DAY_DIVISOR;
  const remainder = sum % divisor;
  const number = remainder === 0 ? divisor : remainder;
  const { trigram, pointCode } = LINGGUI_PALACES[number];
  const points = getCoupledPoints(pointCode);
  return { points, addends, sum, isYangDay, divisor, remainder, number, trigram };
}

export function calculateFeiteng(hourPillar) {
  const hourStem = hourPillar[0];
  const { trigram, pointCode } = FEITENG_PALACES[hourStem];
  return { points: getCoupledPoints(pointCode), hourStem, trigram };
}
