import { localizeShow } from '@setward/domain/showDetails';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import AppText from '../../../ui/AppText';
import ButtonRow from '../../../ui/ButtonRow';
import DeferredContent from '../../../ui/DeferredContent';
import HeroScreen from '../../../ui/HeroScreen';
import Notice from '../../../ui/Notice';
import ShareButton from '../../catalog/components/ShareButton';
import WatchlistButton from '../../watchlist/components/WatchlistButton';
import FilmingData from './FilmingData';
import ShowCredits from './ShowCredits';
import ShowHero from './ShowHero';
import ShowLocations from './ShowLocations';
import ShowOnMapButton from './ShowOnMapButton';

function ShowPage({ show, linksQuery }) {
  const { t, i18n } = useTranslation();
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
        <FilmingData show={show} links={linksQuery.data} />
      ) : (
        <Notice message={t('shows.noLocations')} />
      )}
      <DeferredContent>
        {hasLocations && <ShowLocations show={show} linksQuery={linksQuery} />}
        <ShowCredits show={show} />
      </DeferredContent>
    </HeroScreen>
  );
}

export default memo(ShowPage);
