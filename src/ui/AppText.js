import { createContext, useContext } from 'react';
import { Text } from 'react-native';
import { colors, fonts, textVariants } from './theme';

const SYSTEM_FONT_LOCALES = ['zh-Hans', 'ja'];
const SYSTEM_FONT_WEIGHTS = { regular: '400', semibold: '600', serif: '700' };

export const TextLocaleContext = createContext(null);

/** `variant` is a key of `textVariants`, and `color` is a key of `colors`. */
export default function AppText({ variant = 'body', color, align, style, ...textProps }) {
  const locale = useContext(TextLocaleContext);
  const { font, fontSize, lineHeight, color: variantColor } = textVariants[variant];
  const textStyle = {
    fontSize,
    lineHeight,
    color: colors[color ?? variantColor],
    textAlign: align,
    ...(SYSTEM_FONT_LOCALES.includes(locale)
      ? { fontWeight: SYSTEM_FONT_WEIGHTS[font] }
      : { fontFamily: fonts[font] }),
  };
  return (
    <Text
      maxFontSizeMultiplier={font === 'serif' ? 1.3 : 2}
      style={[textStyle, style]}
      {...textProps}
    />
  );
}
