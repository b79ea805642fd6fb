import { useTranslation } from 'react-i18next';
import { useSelector } from 'react-redux';
import PageState from '../catalog/components/PageState';
import { usePageQueries } from '../catalog/hooks/usePageQueries';
import { selectSavedShows } from '../catalog/savedPages';
import { SHOW_PAGE } from '../catalog/services/savedPageTypes';
import ShowPage from './components/ShowPage';

export default function ShowScreen({ route }) {
  const { showId } = route.params;
  const { t } = useTranslation();
  const { query, linksQuery } = usePageQueries(SHOW_PAGE, showId);
  const savedTitle = useSelector((state) => selectSavedShows(state)[showId]?.title);
  return query.data ? (
    <ShowPage key={showId} show={query.data} linksQuery={linksQuery} />
  ) : (
    <PageState
      query={query}
      title={savedTitle ?? t('shows.untitled')}
      unavailableMessage={t('shows.unavailable')}
    />
  );
}
