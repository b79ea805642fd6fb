import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../i18n/useFormatters';
import AppText from '../../ui/AppText';
import ListGroup from '../../ui/ListGroup';
import Screen from '../../ui/Screen';
import Section from '../../ui/Section';
import ContactRow from './components/ContactRow';

const REVISED_AT_MS = new Date(2027, 0, 7).getTime();
const SECTION_NAMES = {
  privacy: ['account', 'public', 'position', 'journeys', 'providers', 'retention', 'rights'],
  terms: ['account', 'visits', 'accuracy', 'content', 'moderation', 'premium', 'changes'],
};

export default function LegalScreen({ route }) {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const { document } = route.params;
  return (
    <Screen title={t(`settings.legal.${document}.title`)}>
      <AppText variant="secondary">
        {t('settings.legal.revised', { date: formatDate(REVISED_AT_MS) })}
      </AppText>
      {SECTION_NAMES[document].map((name) => (
        <Section key={name} title={t(`settings.legal.${document}.${name}.title`)}>
          <AppText selectable>{t(`settings.legal.${document}.${name}.body`)}</AppText>
        </Section>
      ))}
      <ListGroup>
        <ContactRow />
      </ListGroup>
    </Screen>
  );
}
