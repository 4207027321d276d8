import { BRANCHES, getPillar, getYearCycleIndex, STEMS } from '../calendar';
import { getElementRelation } from './elements';
import { getAnnualMovement } from './movements';
import { QI_ELEMENTS, ZAIQUAN_STEP_INDEX, getGuestQi, getSitian } from './qi';

export const YEAR_LABELS = ['tianfu', 'suihui', 'taiyiTianfu', 'tongTianfu', 'tongSuihui'];

const BRANCH_ELEMENTS = {
  子: 'water',
  丑: 'earth',
  寅: 'wood',
  卯: 'wood',
  辰: 'earth',
  巳: 'fire',
  午: 'fire',
  未: 'earth',
  申: 'metal',
  酉: 'metal',
  戌: 'earth',
  亥: 'water',
};

/** The four cardinal branches and the four earth branches; only these make a 岁会. */
const SUIHUI_BRANCHES = '子午卯酉辰戌丑未';

/** Of the two branches that share a 司天, the one that is 正化; the other is 对化. */
const DIRECT_TRANSFORMATION_BRANCHES = '午未寅酉戌亥';

/** Keyed by the relation of the 司天 element to the annual movement. */
const MOVEMENT_QI_RELATIONS = {
  same: 'tianfu',
  generates: 'shunhua',
  controls: 'tianxing',
  generatedBy: 'xiaoni',
  controlledBy: 'buhe',
};

/** The 平气 conditions, each with the books that accept it. */
const BALANCE_CONDITIONS = [
  {
    id: 'excessRestrainedBySitian',
    sourceIds: ['yunqiYaojue', 'leijingTuyi', 'gujinYitong'],
    isMet: (facts) => facts.isExcess && facts.sitianRelation === 'controls',
  },
  {
    id: 'deficiencyMatchedBySitian',
    sourceIds: ['yunqiYaojue', 'leijingTuyi'],
    isMet: (facts) => !facts.isExcess && facts.sitianRelation === 'same',
  },
  {
    id: 'deficiencyGeneratedBySitian',
    sourceIds: ['yunqiYaojue'],
    isMet: (facts) => !facts.isExcess && facts.sitianRelation === 'generates',
  },
  {
    id: 'deficiencyWithSuihui',
    sourceIds: ['gujinYitong'],
    isMet: (facts) => !facts.isExcess && facts.isSuihui,
  },
  {
    id: 'deficiencyWithTongSuihui',
    sourceIds: ['gujinYitong'],
    isMet: (facts) => !facts.isExcess && facts.matchesZaiquan,
  },
  {
    id: 'deficiencyAidedByBranch',
    sourceIds: ['leijingTuyi', 'gujinYitong'],
    isMet: (facts) => !facts.isExcess && facts.matchesBranch && !facts.isSuihui,
  },
];

function getLabels({ isExcess, sitianRelation, isSuihui, matchesZaiquan }) {
  const isTianfu = sitianRelation === 'same';
  const isLabelPresent = {
    tianfu: isTianfu,
    suihui: isSuihui,
    taiyiTianfu: isTianfu && isSuihui,
    tongTianfu: isExcess && matchesZaiquan,
    tongSuihui: !isExcess && matchesZaiquan,
  };
  return YEAR_LABELS.filter((label) => isLabelPresent[label]);
}

/** Returns the element whose balanced year 素问 equates with this year (同正角 and so on), or null. */
function getEquivalentElement({ isExcess, sitianRelation }, movementElement, sitianElement) {
  if (isExcess) return sitianRelation === 'controls' ? movementElement : null;
  return ['same', 'controls', 'controlledBy'].includes(sitianRelation) ? sitianElement : null;
}

/** Returns every result that follows from the stem and branch alone, and so repeats each cycle. */
export function getYearPattern(year) {
  const cycleIndex = getYearCycleIndex(year);
  const stemIndex = cycleIndex % STEMS.length;
  const branchIndex = cycleIndex % BRANCHES.length;
  const branch = BRANCHES[branchIndex];
  const annualMovement = getAnnualMovement(stemIndex);
  const sitian = getSitian(branchIndex);
  const zaiquan = getGuestQi(sitian)[ZAIQUAN_STEP_INDEX];

  const matchesBranch = BRANCH_ELEMENTS[branch] === annualMovement.element;
  const facts = {
    isExcess: annualMovement.strength === 'excess',
    sitianRelation: getElementRelation(QI_ELEMENTS[sitian], annualMovement.element),
    matchesZaiquan: QI_ELEMENTS[zaiquan] === annualMovement.element,
    matchesBranch,
    isSuihui: matchesBranch && SUIHUI_BRANCHES.includes(branch),
  };

  return {
    year,
    cycleIndex,
    stemIndex,
    branchIndex,
    branchElement: BRANCH_ELEMENTS[branch],
    yearPillar: getPillar(cycleIndex),
    annualMovement,
    sitian,
    zaiquan,
    labels: getLabels(facts),
    movementQiRelation: MOVEMENT_QI_RELATIONS[facts.sitianRelation],
    sitianTransformation: DIRECT_TRANSFORMATION_BRANCHES.includes(branch) ? 'zhenghua' : 'duihua',
    equivalentElement: getEquivalentElement(facts, annualMovement.element, QI_ELEMENTS[sitian]),
    balanceConditions: BALANCE_CONDITIONS.filter(({ isMet }) => isMet(facts)).map(
      ({ id, sourceIds }) => ({ id, sourceIds }),
    ),
  };
}
