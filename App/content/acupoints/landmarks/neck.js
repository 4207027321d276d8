export const NECK_LANDMARKS = {
  trapeziusLateralBorder: {
    vertexIndex: 20662,
    en: 'Lateral border of the trapezius',
    zh: '斜方肌外缘',
  },
  suboccipitalDepression: {
    vertexIndex: 11878,
    en: 'Between the trapezius and sternocleidomastoid',
    zh: '胸锁乳突肌与斜方肌上端之间',
  },
  hyoidBone: { vertexIndex: 787, en: 'Hyoid bone', zh: '舌骨' },
  thyroidCartilageSuperiorBorder: {
    vertexIndex: 791,
    en: 'Superior border of the thyroid cartilage',
    zh: '甲状软骨上缘',
  },
  cricoidCartilage: { vertexIndex: 803, en: 'Cricoid cartilage', zh: '环状软骨' },
  sternocleidomastoidAnteriorBorder: {
    vertexIndex: 23337,
    en: 'Anterior border of the sternocleidomastoid',
    zh: '胸锁乳突肌前缘',
  },
  sternocleidomastoidLowerAnteriorBorder: {
    vertexIndex: 20521,
    en: 'Anterior border of the sternocleidomastoid',
    zh: '胸锁乳突肌前缘',
  },
  sternocleidomastoidBelly: { vertexIndex: 20509, en: 'Sternocleidomastoid', zh: '胸锁乳突肌' },
  sternocleidomastoidUpperPosteriorBorder: {
    vertexIndex: 41596,
    en: 'Posterior border of the sternocleidomastoid',
    zh: '胸锁乳突肌后缘',
  },
  sternocleidomastoidPosteriorBorder: {
    vertexIndex: 20504,
    en: 'Posterior border of the sternocleidomastoid',
    zh: '胸锁乳突肌后缘',
  },
  sternocleidomastoidLowerPosteriorBorder: {
    vertexIndex: 41446,
    en: 'Posterior border of the sternocleidomastoid',
    zh: '胸锁乳突肌后缘',
  },
  lesserSupraclavicularFossa: {
    vertexIndex: 42896,
    en: 'Lesser supraclavicular fossa',
    zh: '锁骨上小窝',
  },
  suprasternalFossa: { vertexIndex: 1522, en: 'Suprasternal fossa', zh: '胸骨上窝' },
};
