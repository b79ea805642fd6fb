import { useTranslation } from 'react-i18next';
import Icon from '../../../ui/Icon';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import { openExternalUrl } from '../../../ui/openExternalUrl';
import Section from '../../../ui/Section';
import { useReport } from '../../community/hooks/useReport';

/** Links to the source of a location's facts, and to the report of a wrong one. */
export default function LocationSource({ location: { id, source_url: sourceUrl } }) {
  const { t } = useTranslation();
  const reportTarget = useReport();
  return (
    <Section title={t('locations.about')}>
      <ListGroup>
        {Boolean(sourceUrl) && (
          <ListRow
            role="link"
            icon="book-outline"
            title={t('locations.source')}
            subtitle={new URL(sourceUrl).hostname.replace(/^www\./, '')}
            trailing={<Icon name="open-outline" size={18} color="muted" />}
            onPress={() => openExternalUrl(sourceUrl)}
          />
        )}
        <ListRow
          icon="flag-outline"
          title={t('locations.report')}
          subtitle={t('locations.reportHint')}
          onPress={() => reportTarget({ targetType: 'location', targetId: id })}
        />
      </ListGroup>
    </Section>
  );
}
