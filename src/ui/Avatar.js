import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import Icon from './Icon';
import { pickBySeed } from './pickBySeed';
import Picture from './Picture';
import { avatarColors, radii } from './theme';

function getInitials(name) {
  const words = name
    .trim()
    .split(/\s+/)
    .map((word) => [...word]);
  const characters = words.length > 1 ? [words[0][0], words.at(-1)[0]] : words[0].slice(0, 2);
  return characters.join('').toUpperCase();
}

export default function Avatar({ name = '', url, size = 40 }) {
  const initials = getInitials(name);
  const fallback = (
    <View
      aria-hidden
      style={[styles.initials, { backgroundColor: pickBySeed(avatarColors, name) }]}
    >
      {initials ? (
        <AppText
          variant="label"
          allowFontScaling={false}
          style={{ fontSize: size * 0.34, lineHeight: size * 0.5 }}
        >
          {initials}
        </AppText>
      ) : (
        <Icon name="person" size={size * 0.45} />
      )}
    </View>
  );
  return (
    <Picture url={url} fallback={fallback} style={[styles.avatar, { width: size, height: size }]} />
  );
}

const styles = StyleSheet.create({
  avatar: { borderRadius: radii.round },
  initials: { flex: 1, alignItems: 'center', justifyContent: 'center' },
});
