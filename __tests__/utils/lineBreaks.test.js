import { preventLineBreaks, preventOrphan, wrapAtSeparators } from '../../utils/lineBreaks';

function splitAtBreaks(text) {
  return text.split(' ').map((run) => run.replaceAll('\u00A0', ' '));
}

test('keeps a zone name on one line', () => {
  expect(splitAtBreaks(preventLineBreaks('Right wing 3'))).toEqual(['Right wing 3']);
});

test('wraps a subtitle only after its separator', () => {
  expect(splitAtBreaks(wrapAtSeparators('Tue, Jan 5 · 1 h 5 min'))).toEqual([
    'Tue, Jan 5 ·',
    '1 h 5 min',
  ]);
});

test('lets a long name in a subtitle wrap between its words', () => {
  expect(splitAtBreaks(wrapAtSeparators('Westmoreland Wolverines · 60 shots'))).toEqual([
    'Westmoreland',
    'Wolverines ·',
    '60 shots',
  ]);
});

test('keeps the last two words of a sentence together', () => {
  const text = preventOrphan("We'll load your team as soon as you reconnect.");

  expect(splitAtBreaks(text).at(-1)).toBe('you reconnect.');
});

test('leaves a one-line message unchanged', () => {
  expect(preventOrphan('Not live — reconnecting')).toBe('Not live — reconnecting');
});
