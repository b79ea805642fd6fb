// Control characters, unpaired surrogates, bidirectional overrides and noncharacters. XML 1.0
// cannot represent most of them, even as character references.
const UNPRINTABLE_PATTERN = /[\p{Cc}\p{Cs}\u202A-\u202E\u2066-\u2069\uFFFE\uFFFF]/gu;

/** Returns `text` as one printable line of at most `maxLength` UTF-16 units. */
export function toSingleLine(text, maxLength = Infinity) {
  const line = text.replace(UNPRINTABLE_PATTERN, ' ').replace(/ {2,}/g, ' ').trim();
  return line.length > maxLength ? `${toSingleLine(line.slice(0, maxLength - 1))}…` : line;
}
