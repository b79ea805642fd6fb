import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import Button from '../../../ui/Button';
import { watchlist } from '../watchlist';
import { toggleWatchlistItem } from '../watchlistActions';

export default function WatchlistButton({ show }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isListed = useSelector((state) => watchlist.selectHasItem(state, show.id));
  return (
    <Button
      variant="secondary"
      icon={isListed ? 'bookmark' : 'bookmark-outline'}
      label={t(isListed ? 'watchlist.listed' : 'watchlist.title')}
      aria-label={t(isListed ? 'watchlist.remove' : 'watchlist.add')}
      onPress={() => dispatch(toggleWatchlistItem(show))}
    />
  );
}
