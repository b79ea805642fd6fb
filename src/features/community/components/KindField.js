import { POST_KINDS } from '@setward/domain/enums';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import { cardStyle, colors, radii, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';

const KIND_ICONS = { photo: 'image', story: 'book', recommendation: 'star' };

export default function KindField({ value, onChange }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('community.compose.kindLabel')} style={styles.options}>
      {POST_KINDS.map((kind) => {
        const isSelected = kind === value;
        const color = isSelected ? 'text' : 'muted';
        return (
          <Touchable
            key={kind}
            role="radio"
            aria-checked={isSelected}
            onPress={() => onChange(kind)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <Icon name={`${KIND_ICONS[kind]}${isSelected ? '' : '-outline'}`} color={color} />
            <AppText variant="smallLabel" color={color}>
              {t(`community.kind.${kind}`)}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: 6 },
  option: {
    ...cardStyle,
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    padding: spacing.sm,
    borderRadius: radii.button,
  },
  selected: { backgroundColor: colors.primary, borderColor: colors.primary },
});
