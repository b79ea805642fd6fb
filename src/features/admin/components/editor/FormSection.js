import { StyleSheet, View } from 'react-native';
import Section from '../../../../ui/Section';
import { spacing } from '../../../../ui/theme';

export default function FormSection({ children, ...sectionProps }) {
  return (
    <Section {...sectionProps}>
      <View style={styles.fields}>{children}</View>
    </Section>
  );
}

const styles = StyleSheet.create({
  fields: { gap: spacing.md },
});
