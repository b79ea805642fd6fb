import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Section from '../../../ui/Section';
import { cardStyle, colors, radii, sizes, spacing } from '../../../ui/theme';
import Touchable from '../../../ui/Touchable';

/** A titled row of radio buttons. `options` is `[{ value, text, hint, label }]`. */
export default function OptionGroup({ title, options, value, onChange }) {
  return (
    <Section title={title}>
      <View role="radiogroup" aria-label={title} style={styles.group}>
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <Touchable
              key={option.value}
              role="radio"
              label={option.label}
              aria-checked={isSelected}
              onPress={() => onChange(option.value)}
              style={[styles.option, isSelected && styles.selected]}
            >
              <AppText variant="label" align="center">
                {option.text}
              </AppText>
              {option.hint && (
                <AppText variant="secondary" color={isSelected ? 'text' : 'muted'} align="center">
                  {option.hint}
                </AppText>
              )}
            </Touchable>
          );
        })}
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  group: { ...cardStyle, flexDirection: 'row', borderRadius: radii.button },
  option: {
    flex: 1,
    minHeight: sizes.button,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.button,
    borderWidth: spacing.xs,
    borderColor: colors.card,
  },
  selected: { backgroundColor: colors.primary },
});
