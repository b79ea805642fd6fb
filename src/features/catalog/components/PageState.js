import { useTranslation } from 'react-i18next';
import { useDispatch } from 'react-redux';
import { navigateToTab } from '../../../core/navigation';
import EmptyState from '../../../ui/EmptyState';
import QueryState from '../../../ui/QueryState';
import Screen from '../../../ui/Screen';

/** The page of a location or show whose `query` is pending, failed or found nothing to display. */
export default function PageState({ query, unavailableMessage, ...screenProps }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  return (
    <Screen isScrollable={false} {...screenProps}>
      {query.data === undefined ? (
        <QueryState query={query} hasPicture rowCount={3} />
      ) : (
        <EmptyState
          scene="studio"
          palette="night"
          title={t('catalog.noLongerAvailable')}
          message={unavailableMessage}
          actionLabel={t('locations.exploreMap')}
          onAction={() => dispatch(navigateToTab('Map'))}
        />
      )}
    </Screen>
  );
}
