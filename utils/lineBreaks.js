const NO_BREAK_SPACE = '\u00A0';
const PHRASE_SEPARATOR = ' · ';
// A longer unbreakable run can exceed a narrow column, and is then split inside a word.
const MAX_UNBREAKABLE_LENGTH = 21;
const MAX_SINGLE_LINE_LENGTH = 28;

/** Makes phrase wrap as one word, unless it is longer than MAX_UNBREAKABLE_LENGTH. */
export function preventLineBreaks(phrase) {
  return phrase.length > MAX_UNBREAKABLE_LENGTH ? phrase : phrase.replaceAll(' ', NO_BREAK_SPACE);
}

/** Makes text such as "Yesterday · 1 h 5 min" wrap after a separator, not inside a phrase. */
export function wrapAtSeparators(text) {
  if (!text.includes(PHRASE_SEPARATOR)) return text;
  return text.split(PHRASE_SEPARATOR).map(preventLineBreaks).join(`${NO_BREAK_SPACE}· `);
}

/** Keeps the last two words of text on one line. */
export function preventOrphan(text) {
  if (text.length <= MAX_SINGLE_LINE_LENGTH) return text;
  return text.replace(/\S+ \S+$/, (lastWords) => preventLineBreaks(lastWords));
}
