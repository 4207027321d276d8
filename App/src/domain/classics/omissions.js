export const OMISSION_TOKEN = '[…]';

/** Returns `{ text, expansions }`: `passage` with a token for each `[start, end]` of `omissions`. */
export function abridgePassage(passage, omissions) {
  let text = '';
  let offset = 0;
  const expansions = omissions.map(([start, end]) => {
    text += passage.slice(offset, start) + OMISSION_TOKEN;
    offset = end;
    return { token: OMISSION_TOKEN, detail: passage.slice(start, end) };
  });
  return { text: text + passage.slice(offset), expansions };
}

/**
 * Returns the whole passage as `[{ text, token }]`, in order. A segment with a `token` is one that
 * the abridged `text` omits.
 */
export function splitPassage(text, expansions) {
  const segments = [];
  let offset = 0;
  for (const { token, detail } of expansions) {
    const tokenIndex = text.indexOf(token, offset);
    segments.push({ text: text.slice(offset, tokenIndex) }, { text: detail, token });
    offset = tokenIndex + token.length;
  }
  return [...segments, { text: text.slice(offset) }].filter((segment) => segment.text !== '');
}
