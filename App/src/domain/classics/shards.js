// Each file is required on first use, so start-up loads none of them.

const LINK_SHARD_LOADERS = {
  LU: () => require('../../../generated/classics/links-LU.json'),
  LI: () => require('../../../generated/classics/links-LI.json'),
  ST: () => require('../../../generated/classics/links-ST.json'),
  SP: () => require('../../../generated/classics/links-SP.json'),
  HT: () => require('../../../generated/classics/links-HT.json'),
  SI: () => require('../../../generated/classics/links-SI.json'),
  BL: () => require('../../../generated/classics/links-BL.json'),
  KI: () => require('../../../generated/classics/links-KI.json'),
  PC: () => require('../../../generated/classics/links-PC.json'),
  TE: () => require('../../../generated/classics/links-TE.json'),
  GB: () => require('../../../generated/classics/links-GB.json'),
  LR: () => require('../../../generated/classics/links-LR.json'),
  GV: () => require('../../../generated/classics/links-GV.json'),
  CV: () => require('../../../generated/classics/links-CV.json'),
};

const PASSAGE_LOADERS = {
  LU: () => require('../../../generated/classics/passages-LU.json'),
  LI: () => require('../../../generated/classics/passages-LI.json'),
  ST: () => require('../../../generated/classics/passages-ST.json'),
  SP: () => require('../../../generated/classics/passages-SP.json'),
  HT: () => require('../../../generated/classics/passages-HT.json'),
  SI: () => require('../../../generated/classics/passages-SI.json'),
  BL: () => require('../../../generated/classics/passages-BL.json'),
  KI: () => require('../../../generated/classics/passages-KI.json'),
  PC: () => require('../../../generated/classics/passages-PC.json'),
  TE: () => require('../../../generated/classics/passages-TE.json'),
  GB: () => require('../../../generated/classics/passages-GB.json'),
  LR: () => require('../../../generated/classics/passages-LR.json'),
  GV: () => require('../../../generated/classics/passages-GV.json'),
  CV: () => require('../../../generated/classics/passages-CV.json'),
  shared: () => require('../../../generated/classics/passages-shared.json'),
};

/** Returns the packed links of `pointCode`, most useful first; none for an unknown code. */
export function loadLinks(pointCode) {
  const shard = LINK_SHARD_LOADERS[pointCode.slice(0, 2)]?.();
  return JSON.parse(shard?.[pointCode] ?? '[]');
}

/** `shardId` is a meridian id, or 'shared' for the passages that name points of several. */
export function loadPassages(shardId) {
  return PASSAGE_LOADERS[shardId]();
}

export function loadChapters() {
  return require('../../../generated/classics/chapters.json');
}

export function loadIndications() {
  return require('../../../generated/classics/indications.json');
}

export function loadScripts() {
  return require('../../../generated/classics/scripts.json');
}

export function loadStatus() {
  return require('../../../generated/classics/status.json');
}

export function loadSearchRecords() {
  return require('../../../generated/classics/search.json');
}
