import { useTranslation } from 'react-i18next';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import { formatLinkPart } from '../routeText';

/** Calls `onSelect` with the stops of the whole `path` or of one of its `parts`. */
export default function LinkPartPicker({ path, parts, onSelect }) {
  const { t } = useTranslation();
  return (
    <>
      <Button icon="navigate" label={t('routes.wholeRoute')} onPress={() => onSelect(path)} />
      <AppText variant="secondary">{t('routes.partsHint')}</AppText>
      <ListGroup>
        {parts.map((part) => (
          <ListRow
            key={part.startIndex}
            title={formatLinkPart(part)}
            subtitle={`${part.stops[0].name} – ${part.stops.at(-1).name}`}
            onPress={() => onSelect(part.stops)}
          />
        ))}
      </ListGroup>
    </>
  );
}
