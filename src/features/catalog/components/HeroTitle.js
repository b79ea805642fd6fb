import sumBy from 'lodash/sumBy';
import AppText from '../../../ui/AppText';
import { textVariants } from '../../../ui/theme';
import { useContentWidth } from '../../../ui/useContentWidth';

const FIRST_FULL_WIDTH_CHARACTER = '\u2e80';
// Under two lines, because wrapping leaves part of a line empty.
const MAX_DISPLAY_LINE_COUNT = 1.7;

function estimateWidthEm(text) {
  return sumBy([...text], (character) => (character >= FIRST_FULL_WIDTH_CHARACTER ? 1 : 0.5));
}

/** The heading of a hero, in smaller type when it is long. `inset` is the width taken beside it. */
export default function HeroTitle({ text, inset = 0, style }) {
  const lineWidth = useContentWidth() - inset;
  const lineCount = (estimateWidthEm(text) * textVariants.display.fontSize) / lineWidth;
  return (
    <AppText
      role="heading"
      variant={lineCount > MAX_DISPLAY_LINE_COUNT ? 'title' : 'display'}
      style={style}
    >
      {text}
    </AppText>
  );
}
