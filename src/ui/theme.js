export const colors = {
  background: '#101014',
  bar: '#0D0F14',
  card: '#1A1C22',
  border: '#23262F',
  borderStrong: '#3A3E4B',
  text: '#FFFFFF',
  body: '#DADAE2',
  muted: '#A8A8B3',
  primary: '#2563EB',
  link: '#60A5FA',
  favorite: '#FF5A5F',
  premium: '#F1C40F',
  danger: '#F87171',
  success: '#4ADE80',
  scrim: 'rgba(16, 16, 20, 0.72)',
  transparentBackground: 'rgba(16, 16, 20, 0)',
};

export const mediaTypeColors = { movie: colors.favorite, tv: '#5EEAD4', other: colors.premium };
export const mediaTypeIcons = { movie: 'film', tv: 'tv', other: 'videocam' };
export const avatarColors = ['#3B1E4F', '#15484F', '#7A3226', '#173A7A'];

export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, gutter: 16 };
export const radii = { button: 12, thumbnail: 12, card: 16, chip: 20, sheet: 20, round: 999 };
export const sizes = { touchTarget: 44, button: 48, maxContentWidth: 480 };

export const fonts = {
  regular: 'Inter_400Regular',
  semibold: 'Inter_600SemiBold',
  serif: 'DMSerifDisplay_400Regular',
};

export const textVariants = {
  hero: { font: 'serif', fontSize: 38, lineHeight: 43, color: 'text' },
  display: { font: 'serif', fontSize: 30, lineHeight: 36, color: 'text' },
  title: { font: 'serif', fontSize: 23, lineHeight: 28, color: 'text' },
  section: { font: 'semibold', fontSize: 18, lineHeight: 24, color: 'text' },
  label: { font: 'semibold', fontSize: 15, lineHeight: 20, color: 'text' },
  smallLabel: { font: 'semibold', fontSize: 14, lineHeight: 19, color: 'text' },
  body: { font: 'regular', fontSize: 15, lineHeight: 21, color: 'body' },
  secondary: { font: 'regular', fontSize: 13, lineHeight: 18, color: 'muted' },
  caption: { font: 'regular', fontSize: 12, lineHeight: 16, color: 'muted' },
};

export const cardStyle = {
  backgroundColor: colors.card,
  borderColor: colors.border,
  borderWidth: 1,
  borderRadius: radii.card,
};
