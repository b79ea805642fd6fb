import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import Button from '../../../ui/Button';
import { spacing } from '../../../ui/theme';
import CommunityRules from './CommunityRules';

/** The content of a tall sheet. The button stays visible while the rules scroll. */
export default function RulesPrompt({ onAccept }) {
  const { t } = useTranslation();
  return (
    <>
      <ScrollView contentContainerStyle={styles.rules}>
        <CommunityRules />
      </ScrollView>
      <Button label={t('community.rules.accept')} onPress={onAccept} style={styles.accept} />
    </>
  );
}

const styles = StyleSheet.create({
  rules: { gap: spacing.md, paddingHorizontal: spacing.gutter },
  accept: { margin: spacing.gutter },
});
