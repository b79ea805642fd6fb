import { getPlanLocationIds } from '@setward/domain/journeys';
import { MAX_ROUTE_NAME_LENGTH, MAX_ROUTE_STOPS } from '@setward/domain/schemas/routes';
import { toSingleLine } from '@setward/domain/singleLineText';
import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import AppText from '../../../ui/AppText';
import Button from '../../../ui/Button';
import { useDialogs } from '../../../ui/dialogs/useDialogs';
import ListGroup from '../../../ui/ListGroup';
import ListRow from '../../../ui/ListRow';
import { selectSavedLocations } from '../../catalog/savedPages';
import { openAsRoute } from '../../routes/routeActions';

function DayPicker({ plan, onSelect }) {
  const { t } = useTranslation();
  const locations = useSelector(selectSavedLocations);
  return (
    <>
      <AppText>{t('journeys.chooseDay', { max: MAX_ROUTE_STOPS })}</AppText>
      <ListGroup>
        {plan.map((dayPlan) => (
          <ListRow
            key={dayPlan.day}
            title={t('journeys.day', { day: dayPlan.day })}
            subtitle={dayPlan.stops
              .flatMap((stop) => locations[stop.location_id]?.name ?? [])
              .join(t('catalog.listSeparator'))}
            value={t('routes.stopCount', { count: dayPlan.stops.length })}
            onPress={() => onSelect(dayPlan)}
          />
        ))}
      </ListGroup>
    </>
  );
}

/** Converts the journey to a route, or one of its days when it has too many stops for one. */
export default function MakeRouteButton({ journey: { title, plan } }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { showSheet } = useDialogs();

  async function makeRoute() {
    const stopIds = getPlanLocationIds(plan);
    if (stopIds.length <= MAX_ROUTE_STOPS) {
      dispatch(openAsRoute({ name: title, stop_ids: stopIds }));
      return;
    }
    const dayPlan = await showSheet({
      title: t('journeys.makeRoute'),
      renderContent: (close) => <DayPicker plan={plan} onSelect={close} />,
    });
    if (dayPlan) {
      const suffix = ` · ${t('journeys.day', { day: dayPlan.day })}`;
      const name = toSingleLine(title, MAX_ROUTE_NAME_LENGTH - suffix.length) + suffix;
      dispatch(openAsRoute({ name, stop_ids: getPlanLocationIds([dayPlan]) }));
    }
  }

  return (
    <Button
      variant="secondary"
      icon="git-branch-outline"
      label={t('journeys.makeRoute')}
      onPress={makeRoute}
    />
  );
}
