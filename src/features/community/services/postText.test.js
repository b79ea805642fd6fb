import { getExcerpt, splitHeadline } from './postText';

test.each([
  ['keeps a short text', 'word '.repeat(50), 'word '.repeat(50)],
  ['cuts at a word boundary', 'filming '.repeat(40), `${'filming '.repeat(24).trim()}…`],
  ['cuts text that has no spaces', '階'.repeat(300), `${'階'.repeat(199)}…`],
  ['keeps surrogate pairs intact', '🎬'.repeat(300), `${'🎬'.repeat(199)}…`],
  ['cuts after five lines', 'a\nb\nc\nd\ne\nf\ng', 'a\nb\nc\nd\ne…'],
])('getExcerpt %s', (description, text, expectedExcerpt) => {
  expect(getExcerpt(text)).toBe(expectedExcerpt);
});

test('splitHeadline requires a short first line that more text follows', () => {
  expect(splitHeadline('Title\r\n\r\nBody')).toEqual({ headline: 'Title', body: 'Body' });
  for (const text of ['One line', `${'a'.repeat(81)}\nBody`]) {
    expect(splitHeadline(text)).toEqual({ headline: null, body: text });
  }
});
