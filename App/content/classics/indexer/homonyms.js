/**
 * The points that share a name. `entry` matches the chapter title and opening words of a point's
 * own entry. `cue` matches the clause of a usage passage: the regions and complaints that the point's
 * own entries list and its namesake's do not. `isDefault` marks the point that the name means when
 * no cue matches.
 */
export const HOMONYMS = {
  三里: [
    { code: 'LI10', entry: /^手/, cue: /[手臂肘肩腕齿牙颊颔瘰]/ },
    { code: 'ST36', entry: /^足/, cue: /[足脚腿膝胫股腰腹肚胃脾]/, isDefault: true },
  ],
  五里: [
    { code: 'LI13', entry: /^手/, cue: /[臂肘瘰疬疟咳目惊]|吐血|心下/ },
    { code: 'LR10', entry: /^足/, cue: /[溺尿]|[肠腹]中满/ },
  ],
  临泣: [
    { code: 'GB15', entry: /发际/, cue: /[泪翳鼻痫]|不识人/ },
    { code: 'GB41', entry: /本节/, cue: /[月乳胸胁腋足疟髀痹疡心]|马刀|瘰/ },
  ],
  窍阴: [
    { code: 'GB11', entry: /枕骨/, cue: /[项颈鼻]|疽发厉/ },
    { code: 'GB44', entry: /爪甲/, cue: /[胁咳足手肘]|心下满/ },
  ],
  通谷: [
    { code: 'KI20', entry: /幽门/, cue: /[喑㖞舌呕]|失欠/ },
    { code: 'BL66', entry: /本节/, cue: /[头项衄疟足]|身热/ },
  ],
  阳关: [
    { code: 'GB33', entry: /阳陵泉/, cue: /[膝胫筋]/ },
    { code: 'GV3', entry: /椎/, cue: /[腰脊]/ },
  ],
  禾髎: [
    { code: 'LI19', entry: /鼻孔/, cue: /[鼻衄鼽口]/, isDefault: true },
    { code: 'TE22', entry: /耳前/, cue: /[耳颔]|头重|牙车/ },
  ],
  和髎: [
    { code: 'LI19', entry: /鼻孔/, cue: /[衄鼽]|鼻[窒塞]|口[噤僻]/ },
    { code: 'TE22', entry: /耳前/, cue: /[耳颔噼]|头[重痛]|牙车/ },
  ],
  上廉: [
    { code: 'LI9', entry: /^手/, cue: /[手臂肘]|脑风/ },
    { code: 'ST37', entry: /^足/, cue: /[足脚腿膝胫]|脾胃/ },
  ],
  下廉: [
    { code: 'LI8', entry: /^手/, cue: /[手臂肘肩腕]/ },
    { code: 'ST39', entry: /^足/, cue: /[足脚腿膝胫乳]/ },
  ],
};

/** Returns the point whose entry opens with `text` under the chapter `title`, or null. */
export function resolveByEntry(name, title, text) {
  return HOMONYMS[name].find(({ entry }) => entry.test(title + text))?.code ?? null;
}

/** Returns the code that the homonym `name` has in `clause`, or null where the cues conflict. */
export function resolveByClause(name, clause) {
  const candidates = HOMONYMS[name].filter(({ cue }) => cue.test(clause));
  if (candidates.length === 0) return HOMONYMS[name].find((c) => c.isDefault)?.code ?? null;
  return candidates.length === 1 ? candidates[0].code : null;
}
