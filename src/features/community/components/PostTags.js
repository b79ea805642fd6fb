import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import { mediaTypeIcons, sizes, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';

function Tag({ icon, label, onPress, style }) {
  return (
    <Touchable role="link" onPress={onPress} style={[styles.tag, style]}>
      <Icon name={icon} size={15} color="link" />
      <AppText variant="smallLabel" color="link" numberOfLines={1} style={styles.label}>
        {label}
      </AppText>
    </Touchable>
  );
}

export default function PostTags({ location, show }) {
  const navigation = useNavigation();
  return (
    Boolean(location || show) && (
      <View style={styles.tags}>
        {location && (
          <Tag
            icon="location"
            label={location.name}
            onPress={() => navigation.navigate('Location', { locationId: location.id })}
            style={show && styles.besideShow}
          />
        )}
        {show && (
          <Tag
            icon={mediaTypeIcons[show.media_type]}
            label={show.title}
            onPress={() => navigation.navigate('Show', { showId: show.id })}
          />
        )}
      </View>
    )
  );
}

const styles = StyleSheet.create({
  tags: {
    flexDirection: 'row',
    gap: spacing.md,
    marginTop: -spacing.sm,
    marginBottom: -10,
  },
  tag: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  besideShow: { flexShrink: 0, maxWidth: '60%' },
  label: { flexShrink: 1 },
});
