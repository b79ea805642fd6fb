import { MAX_ROUTE_STOPS } from '@setward/domain/schemas/routes';
import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import { selectEditableRoutes } from '../routeSelectors';
import { selectRouteName } from '../routeText';

function RouteOption({ route, locationId, onSelect }) {
  const { t } = useTranslation();
  const name = useSelector((state) => selectRouteName(state, route));
  const hasLocation = route.stop_ids.includes(locationId);
  const isFull = route.stop_ids.length >= MAX_ROUTE_STOPS;
  const details = [
    !route.isSaved && t('routes.draft'),
    t('routes.stopCount', { count: route.stop_ids.length }),
    hasLocation ? t('routes.alreadyAdded') : isFull && t('routes.full'),
  ];
  return (
    <ListRow
      icon={hasLocation ? 'checkmark-circle' : 'git-branch-outline'}
      title={name}
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={null}
      disabled={hasLocation || isFull}
      onPress={() => onSelect(route.id)}
    />
  );
}

/** Calls `onSelect(routeId)`, or `onSelect()` for a new route. */
export default function RoutePicker({ locationId, onSelect }) {
  const { t } = useTranslation();
  const routes = useSelector(selectEditableRoutes);
  return (
    <ListGroup>
      <ListRow icon="add" title={t('routes.new')} trailing={null} onPress={() => onSelect()} />
      {routes.map((route) => (
        <RouteOption key={route.id} route={route} locationId={locationId} onSelect={onSelect} />
      ))}
    </ListGroup>
  );
}
