import truncate from 'lodash/truncate';

const EXCERPT_LENGTH = 200;
const EXCERPT_LINE_COUNT = 5;
// Text is collapsed only when that saves more height than the toggle adds.
const MIN_COLLAPSIBLE_LENGTH = 260;
const HEADLINE_PATTERN = /^(.{1,80})\r?\n\s*(\S[\s\S]*)$/;

/** Returns the start of a long text, or a short text unchanged. */
export function getExcerpt(text) {
  const lines = text.split('\n');
  if (text.length < MIN_COLLAPSIBLE_LENGTH && lines.length <= EXCERPT_LINE_COUNT + 1) {
    return text;
  }
  const hasExtraLines = lines.length > EXCERPT_LINE_COUNT;
  const firstLines = hasExtraLines
    ? `${lines.slice(0, EXCERPT_LINE_COUNT).join('\n').trimEnd()}…`
    : text;
  // Chinese and Japanese have no spaces, so only a space near the end counts as a word boundary.
  return truncate(firstLines, { length: EXCERPT_LENGTH, omission: '…' }).replace(
    /\s+\S{0,20}…$/,
    (ending) => (firstLines.endsWith(ending) ? ending : '…'),
  );
}

/** A story's first line is its headline when it is short and more text follows. */
export function splitHeadline(text) {
  const [, headline = null, body = text] = HEADLINE_PATTERN.exec(text) ?? [];
  return { headline, body };
}
