import { useTranslation } from 'react-i18next';
import AppText from '../../../ui/AppText';
import Notice from '../../../ui/Notice';
import Skeleton from '../../../ui/Skeleton';
import { useShowRefresh } from '../hooks/useShowRefresh';
import { formatJobs } from '../showText';
import PeopleSection from './PeopleSection';

/** The cast and crew, or the state of the first request for them. */
export default function ShowCredits({ show }) {
  const { t } = useTranslation();
  const { isRefreshing, hasFailed } = useShowRefresh(show);
  if (!show.cached_at) {
    return isRefreshing ? (
      <Skeleton rowCount={1} />
    ) : (
      hasFailed && <Notice message={t('shows.creditsUnavailable')} />
    );
  }
  return (
    <>
      <PeopleSection
        title={t('shows.cast')}
        people={show.cast}
        getRole={({ character }) => character}
      />
      <PeopleSection
        title={t('shows.crew')}
        people={show.crew}
        getRole={({ jobs }) => formatJobs(t, jobs)}
      />
      <AppText variant="caption">{t('shows.tmdbCredit')}</AppText>
    </>
  );
}
