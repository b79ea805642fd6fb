import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Icon from '../../../ui/Icon';
import ListGroup from '../../../ui/ListGroup';
import Section from '../../../ui/Section';
import { spacing } from '../../../ui/theme';

export default function FunFacts({ facts }) {
  const { t } = useTranslation();
  return (
    facts.length > 0 && (
      <Section title={t('locations.funFacts')}>
        <ListGroup>
          {facts.map((fact, index) => (
            <View key={index} style={styles.fact}>
              <Icon name="sparkles" size={18} color="premium" />
              <AppText style={styles.text}>{fact}</AppText>
            </View>
          ))}
        </ListGroup>
      </Section>
    )
  );
}

const styles = StyleSheet.create({
  fact: { flexDirection: 'row', gap: spacing.md, paddingVertical: spacing.md },
  text: { flex: 1 },
});
