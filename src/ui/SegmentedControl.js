import { StyleSheet, View } from 'react-native';
import AppText from './AppText';
import { colors, radii, sizes, spacing } from './theme';
import Touchable from './Touchable';

/** `options` is `[{ value, label }]`. Segments that do not fit continue on another line. */
export default function SegmentedControl({ options, value, onChange, style }) {
  return (
    <View role="tablist" style={[styles.control, style]}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[styles.segment, isSelected && styles.selected]}
          >
            <AppText variant="smallLabel" color={isSelected ? 'text' : 'muted'} align="center">
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    borderRadius: radii.button,
    backgroundColor: colors.card,
  },
  segment: {
    flex: 1,
    minWidth: '22%',
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.button,
    borderWidth: spacing.xs,
    borderColor: colors.card,
  },
  selected: { backgroundColor: colors.primary },
});
