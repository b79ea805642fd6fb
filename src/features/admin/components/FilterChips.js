import { StyleSheet } from 'react-native';
import Chip from '../../../ui/Chip';
import HorizontalList from '../../../ui/HorizontalList';
import { spacing } from '../../../ui/theme';

/** `options` is `[{ value, label }]`, of which one is selected. */
export default function FilterChips({ options, value, onChange }) {
  return (
    <HorizontalList gap={spacing.sm} style={styles.list}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: 0, marginVertical: spacing.sm },
});
