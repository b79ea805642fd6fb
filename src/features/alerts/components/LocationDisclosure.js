import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import ButtonRow from '../../../ui/ButtonRow';
import Icon from '../../../ui/Icon';
import { spacing } from '../../../ui/theme';

const PARAGRAPHS = [
  { icon: 'navigate-outline', textKey: 'alerts.disclosure.purpose' },
  { icon: 'lock-closed-outline', textKey: 'alerts.disclosure.privacy' },
  { icon: 'notifications-outline', textKey: 'alerts.disclosure.steps' },
];

export default function LocationDisclosure({ onClose }) {
  const { t } = useTranslation();
  return (
    <>
      {PARAGRAPHS.map(({ icon, textKey }) => (
        <View key={textKey} style={styles.paragraph}>
          <Icon name={icon} color="link" />
          <AppText style={styles.text}>{t(textKey)}</AppText>
        </View>
      ))}
      <ButtonRow>
        <Button variant="secondary" label={t('common.cancel')} onPress={() => onClose(false)} />
        <Button label={t('common.continue')} onPress={() => onClose(true)} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  paragraph: { flexDirection: 'row', gap: spacing.md, marginBottom: spacing.xs },
  text: { flex: 1 },
});
