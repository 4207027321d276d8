import { getPoint } from '../../domain/atlas';

function createIndicationRows(indication, isExpanded) {
  const pointRows = (isExpanded ? indication.points : []).map(({ pointCode, bookCount }) => ({
    type: 'indicatedPoint',
    key: `${indication.id}/${pointCode}`,
    point: getPoint(pointCode),
    bookCount,
  }));
  return [
    { type: 'indication', key: `indication/${indication.id}`, indication, isExpanded },
    ...pointRows,
  ];
}

/** Flattens the results into list rows `{ type, key, ... }`: name matches, then indications. */
export function createResultRows({ matches, indications, expandedIndicationId }) {
  const matchRows = matches.map((match) =>
    match.point
      ? { type: 'point', key: match.point.code, ...match }
      : { type: 'meridian', key: match.meridian.id, ...match },
  );
  if (indications.length === 0) return matchRows;

  return [
    ...matchRows,
    { type: 'indicationNotice', key: 'indicationNotice' },
    ...indications.flatMap((indication) =>
      createIndicationRows(indication, indication.id === expandedIndicationId),
    ),
  ];
}
