import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Chip from '../../../ui/Chip';
import HorizontalList from '../../../ui/HorizontalList';
import SegmentedControl from '../../../ui/SegmentedControl';
import { spacing } from '../../../ui/theme';

// More segments than this do not fit on one line, so longer journeys get tabs that scroll.
const MAX_SEGMENT_COUNT = 4;

export default function DayTabs({ plan, dayIndex, onChange }) {
  const { t } = useTranslation();
  const options = plan.map(({ day }, index) => ({
    value: index,
    label: t('journeys.day', { day }),
  }));
  if (options.length <= MAX_SEGMENT_COUNT) {
    return <SegmentedControl options={options} value={dayIndex} onChange={onChange} />;
  }
  return (
    <HorizontalList>
      <View role="tablist" style={styles.tabs}>
        {options.map(({ value, label }) => (
          <Chip
            key={value}
            role="tab"
            aria-checked={undefined}
            aria-selected={value === dayIndex}
            label={label}
            isSelected={value === dayIndex}
            onPress={() => onChange(value)}
          />
        ))}
      </View>
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', gap: spacing.sm },
});
