import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Artwork from '../../../ui/artwork/Artwork';
import { pickBySeed } from '../../../ui/pickBySeed';
import Picture from '../../../ui/Picture';
import { colors } from '../../../ui/theme';

const POSTER_SCENES = [
  'street',
  'station',
  'castle',
  'coast',
  'studio',
  'square',
  'nature',
  'bridge',
  'hotel',
];
const FADE_COLORS = [colors.transparentBackground, colors.scrim, colors.background];
const FADE_STOPS = [0, 0.35, 1];
const CHARACTER_WIDTH_EM = 0.64;
const MIN_LINE_LENGTH = 9;
const MAX_LINE_LENGTH = 13;
const MAX_LINE_COUNT = 3;

// Scales the title so that it fits the poster, with its longest word on one line.
function getTitleStyle(title, width) {
  const lineLength = Math.max(
    MIN_LINE_LENGTH,
    title.length / MAX_LINE_COUNT,
    ...title.split(' ').map((word) => word.length),
  );
  const fontSize = width / (Math.min(lineLength, MAX_LINE_LENGTH) * CHARACTER_WIDTH_EM);
  return { fontSize, lineHeight: fontSize * 1.15 };
}

export default function ShowPoster({ show, width }) {
  // The id keeps the artwork the same in every language. An unsaved show has none.
  const seed = show.id ?? show.title;
  const fallback = (
    <View aria-hidden style={styles.fallback}>
      <Artwork
        scene={pickBySeed(POSTER_SCENES, seed)}
        seed={seed}
        style={StyleSheet.absoluteFill}
      />
      <LinearGradient
        colors={FADE_COLORS}
        locations={FADE_STOPS}
        style={{ paddingTop: width / 4, paddingBottom: width / 12, paddingHorizontal: width / 28 }}
      >
        <AppText
          variant="title"
          align="center"
          numberOfLines={MAX_LINE_COUNT}
          allowFontScaling={false}
          style={getTitleStyle(show.title, width)}
        >
          {show.title}
        </AppText>
      </LinearGradient>
    </View>
  );
  return (
    <Picture
      url={show.poster_url}
      fallback={fallback}
      style={[styles.poster, { width, height: width * 1.5, borderRadius: 4 + width / 12 }]}
    />
  );
}

const styles = StyleSheet.create({
  poster: { borderWidth: 1, borderColor: colors.borderStrong },
  fallback: { flex: 1, justifyContent: 'flex-end' },
});
