import { useTranslation } from 'react-i18next';
import { shallowEqual, useDispatch, useSelector } from 'react-redux';
import { requireAccount } from '../../auth/requireAccount';
import { useRouteMenu } from '../hooks/useRouteMenu';
import { useStops } from '../hooks/useStops';
import { useStopsCaption } from '../hooks/useStopsCaption';
import { openRouteEditor, updateRoute } from '../routeActions';
import {
  selectEditableRoute,
  selectEditableRoutes,
  selectMaxRouteCount,
  selectRoutes,
} from '../routeSelectors';
import { selectRouteName } from '../routeText';
import ItineraryCard from './ItineraryCard';
import ItineraryList from './ItineraryList';
import OfflineStatus from './OfflineStatus';
import StatusLabel from './StatusLabel';

function RouteCard({ routeId }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const showRouteMenu = useRouteMenu();
  const route = useSelector((state) => selectEditableRoute(state, routeId));
  const name = useSelector((state) => selectRouteName(state, route));
  const stopList = useStops(route.stop_ids);
  const caption = useStopsCaption(stopList);
  const status = route.hasDraft ? (
    <StatusLabel
      icon="pencil"
      color="premium"
      label={t(route.isSaved ? 'routes.unsavedChanges' : 'routes.draft')}
    />
  ) : (
    <OfflineStatus isReady={stopList.isReadyOffline} />
  );
  return (
    <ItineraryCard
      title={name}
      caption={caption}
      status={status}
      stops={stopList.stops}
      onPress={() => dispatch(openRouteEditor(routeId))}
      onShowMenu={() =>
        showRouteMenu(route, { onChange: (fields) => dispatch(updateRoute(routeId, fields)) })
      }
    />
  );
}

function renderRoute({ item: routeId }) {
  return <RouteCard routeId={routeId} />;
}

export default function RouteList() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  // The list stays mounted under the editor; with ids, a keystroke there renders only one card.
  const routeIds = useSelector(
    (state) => selectEditableRoutes(state).map(({ id }) => id),
    shallowEqual,
  );
  const savedCount = useSelector((state) => selectRoutes(state).length);
  const maxCount = useSelector(selectMaxRouteCount);
  return (
    <ItineraryList
      collection="routes"
      data={routeIds}
      keyExtractor={String}
      renderItem={renderRoute}
      createButton={{
        icon: 'add',
        label: t('routes.new'),
        onPress: () => dispatch(requireAccount(openRouteEditor())),
      }}
      usage={
        maxCount === Infinity
          ? t('routes.savedCount', { count: savedCount })
          : t('routes.usage', { used: savedCount, max: maxCount })
      }
      emptyState={{
        scene: 'bridge',
        title: t('routes.emptyTitle'),
        message: t('routes.emptyMessage'),
      }}
    />
  );
}
