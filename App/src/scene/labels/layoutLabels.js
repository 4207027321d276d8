import { isInsideRect, projectPosition } from '../camera/view';
import { getMarkerRadiusDp, SELECTION_RING_GAP_DP } from '../markerSize';
import { isOnMeridian } from '../meshes/emphasis';
import { getFacing, isOccluded } from '../picking/visibility';
import { estimateLabelSize, LABEL_TEXT_VARIANTS } from './labelMetrics';
import { createLabelPlacer } from './labelPlacer';

export const MAX_LABEL_COUNT = 60;

const LABELS_PER_ZOOM = 12;
const AREA_PER_LABEL_DP2 = 9000;
const SPARE_ATTEMPT_COUNT = 16;
const MIN_ZOOM_FOR_SKIN_LABELS = 2.2;
const MIN_OVERVIEW_LABEL_COUNT = 3;
const MIN_FACING = 0.05;
const NOTE_ANCHOR_RADIUS_DP = 3;

/** Labelled points are at least this far apart at first, so that labels cover the whole view. */
const SPREAD_DISTANCE_DP = 52;

function getLabelLimit({ pose, rect }) {
  const areaLimit = (rect.width * rect.height) / AREA_PER_LABEL_DP2;
  return Math.round(Math.min(LABELS_PER_ZOOM * pose.zoom, areaLimit, MAX_LABEL_COUNT));
}

/**
 * Labels cover the skin in a close-up, and in an overview that has too little room beside the body.
 * They never do while a measurement guide lies on it.
 */
function listPasses(view, { guideNotes }) {
  const limit = getLabelLimit(view);
  if (guideNotes.length > 0) return [{ limit, canCoverSkin: false }];
  if (view.pose.zoom >= MIN_ZOOM_FOR_SKIN_LABELS) return [{ limit, canCoverSkin: true }];
  return [
    { limit, canCoverSkin: false },
    { limit: Math.min(limit, MIN_OVERVIEW_LABEL_COUNT), canCoverSkin: true },
  ];
}

/** Whether the selected `marker` is on show. The skin fades for a concealed one. */
export function isSelectionVisible(view, bvh, marker) {
  return (
    isInsideRect(projectPosition(view, marker.position), view.rect) &&
    (marker.isConcealed || !isOccluded(view, bvh, marker))
  );
}

function getMarkerAnchor(view, marker, pointSize) {
  const { x, y, depth } = projectPosition(view, marker.position);
  return { x, y, radius: getMarkerRadiusDp(depth / view.focalLengthDp, pointSize) };
}

/** Prefers points with many categories, then those that face the camera near the view's centre. */
function scoreCandidate({ center, rect }, marker, anchor, facing) {
  const offCenter = Math.hypot(anchor.x - center.x, anchor.y - center.y) / rect.height;
  // Successive points favour opposite sides of the body, which balances the two label columns.
  const isFavouredSide = marker.isMirrored === (Math.floor(marker.index / 2) % 2 === 0);
  return 0.5 * marker.categoryCount + facing - offCenter + (isFavouredSide ? 0.1 : 0);
}

function listCandidates(view, { visibleMarkers, pointSize }) {
  const candidates = [];
  for (const marker of visibleMarkers) {
    const facing = getFacing(view, marker);
    if (facing < MIN_FACING) continue;
    const anchor = getMarkerAnchor(view, marker, pointSize);
    if (!isInsideRect(anchor, view.rect)) continue;
    candidates.push({ marker, anchor, score: scoreCandidate(view, marker, anchor, facing) });
  }
  return candidates;
}

function createRequest(content, anchor, fontScale) {
  const { width, height } = estimateLabelSize(content, fontScale);
  return { content, anchor, width, height };
}

function createLabel({ content, anchor }, { rect, direction, leader, isOverSkin }) {
  return { ...content, anchor, rect, direction, leader, isOverSkin };
}

function createPointRequest(kind, marker, anchor, { labelLanguage, fontScale }) {
  const { code, point } = marker;
  const text = labelLanguage === 'pinyin' ? point.pinyin : point.nameZh;
  const textVariant = LABEL_TEXT_VARIANTS[labelLanguage];
  return createRequest({ key: code, kind, marker, code, text, textVariant }, anchor, fontScale);
}

/** The selected point, then the notes of the measurement guide. */
function listRequiredRequests(view, { bvh }, options) {
  const { selectedMarker, guideNotes, pointSize, fontScale } = options;
  const requests = [];
  if (selectedMarker && isSelectionVisible(view, bvh, selectedMarker)) {
    const anchor = getMarkerAnchor(view, selectedMarker, pointSize);
    anchor.radius += SELECTION_RING_GAP_DP;
    requests.push(createPointRequest('selected', selectedMarker, anchor, options));
  }
  guideNotes.forEach((note, index) => {
    const { x, y } = projectPosition(view, note.position);
    if (!isInsideRect({ x, y }, view.rect) || isOccluded(view, bvh, note)) return;
    const { kind, text } = note;
    const content = { key: `note-${index}`, kind, text, textVariant: LABEL_TEXT_VARIANTS.note };
    requests.push(createRequest(content, { x, y, radius: NOTE_ANCHOR_RADIUS_DP }, fontScale));
  });
  return requests;
}

function isNearLabelled({ x, y }, labels) {
  return labels.some(
    ({ anchor }) =>
      Math.abs(anchor.x - x) < SPREAD_DISTANCE_DP && Math.abs(anchor.y - y) < SPREAD_DISTANCE_DP,
  );
}

/** Appends to `labels` in order of rank. A ray is cast only for a label that has found room. */
function addPointLabels(labels, candidates, placer, { view, model, options, limit, canCoverSkin }) {
  const labelledCodes = new Set([options.selectedMarker?.code, ...labels.map(({ code }) => code)]);
  let attemptCount = 0;

  const isFull = () => labels.length >= limit || attemptCount >= limit + SPARE_ATTEMPT_COUNT;

  function attemptLabel({ marker, anchor }) {
    if (labelledCodes.has(marker.code)) return;
    attemptCount += 1;
    const request = createPointRequest('point', marker, anchor, options);
    const placement = placer.findPlacement(request, canCoverSkin);
    if (!placement || isOccluded(view, model.bvh, marker)) return;
    placer.occupy(placement);
    labels.push(createLabel(request, placement));
    labelledCodes.add(marker.code);
  }

  const deferred = [];
  for (const candidate of candidates) {
    if (isFull()) return;
    if (isNearLabelled(candidate.anchor, labels)) deferred.push(candidate);
    else attemptLabel(candidate);
  }
  for (const candidate of deferred) {
    if (isFull()) return;
    attemptLabel(candidate);
  }
}

/**
 * Returns the labels of `view`: `{ key, kind, text, textVariant, code?, marker?, anchor, rect,
 * direction, leader, isOverSkin }`. They do not overlap, and none names an occluded point.
 */
export function layoutLabels(view, model, options) {
  const { areNamesHidden, highlightedMeridianId, obstacles } = options;
  const candidates = listCandidates(view, options);
  const requiredRequests = listRequiredRequests(view, model, options);
  const anchors = [...requiredRequests, ...candidates].map(({ anchor }) => anchor);
  const placer = createLabelPlacer(view, model.spheres, anchors, obstacles);

  const labels = [];
  for (const request of requiredRequests) {
    const placement =
      request.content.kind === 'selected'
        ? placer.getGuaranteedPlacement(request)
        : placer.findNearPlacement(request);
    if (!placement) continue;
    placer.occupy(placement);
    labels.push(createLabel(request, placement));
  }
  if (areNamesHidden) return labels;

  const rankedCandidates = candidates
    .filter(
      ({ marker }) => !highlightedMeridianId || isOnMeridian(marker.point, highlightedMeridianId),
    )
    .sort((a, b) => b.score - a.score);
  for (const pass of listPasses(view, options)) {
    addPointLabels(labels, rankedCandidates, placer, { view, model, options, ...pass });
  }
  return labels;
}
