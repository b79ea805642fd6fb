import { localizeShow } from '@setward/domain/showDetails';
import { useTranslation } from 'react-i18next';
import AppText from '../../../ui/AppText';
import ButtonRow from '../../../ui/ButtonRow';
import HeroScreen from '../../../ui/HeroScreen';
import Notice from '../../../ui/Notice';
import Skeleton from '../../../ui/Skeleton';
import ShareButton from '../../catalog/components/ShareButton';
import WatchlistButton from '../../watchlist/components/WatchlistButton';
import { useShowRefresh } from '../hooks/useShowRefresh';
import { formatJobs } from '../showText';
import FilmingData from './FilmingData';
import PeopleSection from './PeopleSection';
import ShowHero from './ShowHero';
import ShowLocations from './ShowLocations';
import ShowOnMapButton from './ShowOnMapButton';

export default function ShowPage({ show, linksQuery }) {
  const { t, i18n } = useTranslation();
  const isRefreshing = useShowRefresh(show);
  const localizedShow = localizeShow(show, i18n.language);
  const { title, overview } = localizedShow;
  const hasLocations = show.location_count > 0;
  return (
    <HeroScreen
      title={title}
      hero={<ShowHero show={localizedShow} linksQuery={linksQuery} />}
      actions={
        <ShareButton message={t('shows.shareMessage', { title })} appPath={`shows/${show.id}`} />
      }
    >
      <ButtonRow>
        {hasLocations && <ShowOnMapButton showId={show.id} />}
        <WatchlistButton show={show} />
      </ButtonRow>
      {Boolean(overview) && <AppText selectable>{overview}</AppText>}
      {hasLocations ? (
        <>
          <FilmingData show={show} links={linksQuery.data} />
          <ShowLocations show={show} linksQuery={linksQuery} />
        </>
      ) : (
        <Notice message={t('shows.noLocations')} />
      )}
      {isRefreshing && !show.cached_at && <Skeleton rowCount={1} />}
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
      {Boolean(show.cached_at) && <AppText variant="caption">{t('shows.tmdbCredit')}</AppText>}
    </HeroScreen>
  );
}
