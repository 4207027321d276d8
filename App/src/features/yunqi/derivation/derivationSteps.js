// A step is { id, text, rows, termIds }. A row is a list of cells, and a cell is
// { heading, label, detail, element, isActive }, of which only `label` is required.

import { BRANCHES, STEMS } from '../../../domain/calendar';
import {
  ELEMENTS,
  getAnnualMovement,
  getSitian,
  HALF_YEAR_ROLES,
  QI_ELEMENTS,
  QI_IDS,
  QI_START_TERMS,
} from '../../../domain/yunqi';
import { formatMovementStart } from '../formatMovementStart';
import { getMovementKey, getQiKey, getTermKey } from '../useYunqiText';

/** The year number minus this, modulo 10 or 12, is the one-based number of its stem or branch. */
const YEAR_NUMBER_OFFSET = 3;

/** `type` is 'stem' or 'branch'. */
function formatSign({ t, isChinese }, type, sign) {
  return isChinese ? sign : `${sign} ${t(`calendar:${type}.${sign}`)}`;
}

function formatSignPair(text, type, signs, index) {
  const pair = [signs[index], signs[index + signs.length / 2]];
  return pair.map((sign) => formatSign(text, type, sign)).join(text.t('listSeparator'));
}

function createNameCell({ t, isChinese, getChinese }, nameKey, element) {
  return { label: t(nameKey), detail: isChinese ? undefined : getChinese(nameKey), element };
}

function createQiCell(text, qi) {
  return createNameCell(text, getQiKey(qi), QI_ELEMENTS[qi]);
}

function createElementCell(text, element) {
  return createNameCell(text, `element.${element}`, element);
}

function createPillarStep({ year, stemIndex, branchIndex, spanStart }, text) {
  const { t } = text;
  const createSignRow = (type, signs, activeIndex) =>
    signs.map((sign, index) => ({
      heading: String(index + 1),
      label: sign,
      detail: t(`calendar:${type}.${sign}`),
      isActive: index === activeIndex,
    }));
  return {
    id: 'pillar',
    text: t('derivation.pillar.text', {
      year,
      difference: year - YEAR_NUMBER_OFFSET,
      stemNumber: stemIndex + 1,
      branchNumber: branchIndex + 1,
      stem: formatSign(text, 'stem', STEMS[stemIndex]),
      branch: formatSign(text, 'branch', BRANCHES[branchIndex]),
      start: text.formatDay(spanStart),
    }),
    rows: [createSignRow('stem', STEMS, stemIndex), createSignRow('branch', BRANCHES, branchIndex)],
    termIds: ['stem', 'branch', 'solarTerm'],
  };
}

function createAnnualMovementStep({ stemIndex, annualMovement }, text) {
  const cells = ELEMENTS.map((_, index) => {
    const { element } = getAnnualMovement(index);
    return {
      ...createElementCell(text, element),
      heading: formatSignPair(text, 'stem', STEMS, index),
      isActive: element === annualMovement.element,
    };
  });
  return {
    id: 'annualMovement',
    text: text.t('derivation.annualMovement.text', {
      stem: formatSign(text, 'stem', STEMS[stemIndex]),
      stemNumber: stemIndex + 1,
      element: text.getLowerCase(`element.${annualMovement.element}`),
      movement: text.getLowerCase(getMovementKey('movement', annualMovement)),
    }),
    rows: [cells],
    termIds: ['annualMovement', 'strength', 'elements'],
  };
}

function createMovementSteps(result, text, { guestMovementOrder, movementStartRule }) {
  const { t } = text;
  const tone = text.getLowerCase(getMovementKey('tone', result.annualMovement));
  const createRow = (movements) =>
    movements.map((movement, index) => ({
      ...createNameCell(text, getMovementKey('tone', movement), movement.element),
      heading: t(`ordinal.movement.${index}`),
      isActive: movement.element === result.annualMovement.element,
    }));
  const dateCells = result.movementPeriods.map(({ start }, index) => ({
    heading: t(`ordinal.movement.${index}`),
    label: text.formatDay(start, 'monthDay'),
    detail: formatMovementStart(t, movementStartRule, index),
  }));
  return [
    {
      id: 'hostMovements',
      text: t('derivation.hostMovements.text', { tone }),
      rows: [createRow(result.hostSteps)],
      termIds: ['hostMovement', 'tone'],
    },
    {
      id: 'guestMovements',
      text: t(`derivation.guestMovements.${guestMovementOrder}`, { tone }),
      rows: [createRow(result.guestSteps)],
      termIds: ['guestMovement'],
    },
    {
      id: 'movementDates',
      text: t(`derivation.movementDates.${movementStartRule}`),
      rows: [dateCells],
      termIds: ['solarTerm'],
    },
  ];
}

function createSitianStep({ branchIndex, sitian, sitianTransformation }, text) {
  const cells = QI_IDS.map((_, index) => ({
    ...createQiCell(text, getSitian(index)),
    heading: formatSignPair(text, 'branch', BRANCHES, index),
    isActive: getSitian(index) === sitian,
  }));
  return {
    id: 'sitian',
    text: text.t('derivation.sitian.text', {
      branch: formatSign(text, 'branch', BRANCHES[branchIndex]),
      sitian: text.getLowerCase(getQiKey(sitian)),
      transformation: text.t(getTermKey(sitianTransformation)),
    }),
    rows: [cells],
    termIds: ['sitian', 'sixQi', sitianTransformation],
  };
}

function createQiSteps({ sixSteps, zaiquan }, text) {
  const { t } = text;
  const guestCells = sixSteps.map(({ qi, role }, index) => ({
    ...createQiCell(text, qi),
    heading: t(`ordinal.qi.${index}`),
    detail: t(`role.${role}`),
    isActive: HALF_YEAR_ROLES.includes(role),
  }));
  const hostCells = sixSteps.map(({ hostQi, start }, index) => ({
    ...createQiCell(text, hostQi),
    heading: t(`calendar:solarTerm.${QI_START_TERMS[index]}`),
    detail: text.formatDay(start, 'monthDay'),
  }));
  const relationCells = sixSteps.map(({ qi, hostQi, relation }, index) => ({
    heading: t(`ordinal.qi.${index}`),
    label: t(`relation.${relation}.name`),
    detail: t('derivation.relations.pair', {
      guest: t(`element.${QI_ELEMENTS[qi]}`),
      host: text.getLowerCase(`element.${QI_ELEMENTS[hostQi]}`),
    }),
  }));
  return [
    {
      id: 'guestQi',
      text: t('derivation.guestQi.text', { zaiquan: text.getLowerCase(getQiKey(zaiquan)) }),
      rows: [guestCells],
      termIds: ['guestQi', 'zaiquan', 'jianqi'],
    },
    { id: 'hostQi', text: t('derivation.hostQi.text'), rows: [hostCells], termIds: ['hostQi'] },
    {
      id: 'relations',
      text: t('derivation.relations.text'),
      rows: [relationCells],
      termIds: ['relation', 'accord', 'rank'],
    },
  ];
}

function createLabelStep(result, text) {
  const { t } = text;
  const { annualMovement, labels, movementQiRelation } = result;
  const elementsByTermId = {
    annualMovement: annualMovement.element,
    sitian: QI_ELEMENTS[result.sitian],
    branch: result.branchElement,
    zaiquan: QI_ELEMENTS[result.zaiquan],
  };
  const cells = Object.entries(elementsByTermId).map(([termId, element]) => ({
    ...createElementCell(text, element),
    heading: t(getTermKey(termId)),
    isActive: element === annualMovement.element,
  }));
  const labelNames = labels.map((label) => t(getTermKey(label))).join(t('listSeparator'));
  return {
    id: 'labels',
    text: t('derivation.labels.text', {
      element: text.getLowerCase(`element.${annualMovement.element}`),
      relation: t(getTermKey(movementQiRelation)),
      labels: labelNames || text.getLowerCase('pattern.noLabel'),
    }),
    rows: [cells],
    termIds: [...new Set([movementQiRelation, 'labels', ...labels])],
  };
}

function createBalanceStep({ annualMovement, balanceConditions }, text) {
  const { t } = text;
  const conditions = balanceConditions
    .map(({ id }) => text.getLowerCase(`balanceCondition.${id}`))
    .join(t('derivation.balance.separator'));
  const movement = text.getLowerCase(getMovementKey('movement', annualMovement));
  return {
    id: 'balance',
    text: t(`derivation.balance.${conditions ? 'met' : 'notMet'}`, { conditions, movement }),
    rows: [],
    termIds: ['pingqi'],
  };
}

/** Returns the steps from the stem and branch of `result` to its results. `text` is from useYunqiText. */
export function createDerivationSteps(result, text, options) {
  return [
    createPillarStep(result, text),
    createAnnualMovementStep(result, text),
    ...createMovementSteps(result, text, options),
    createSitianStep(result, text),
    ...createQiSteps(result, text),
    createLabelStep(result, text),
    createBalanceStep(result, text),
  ];
}
