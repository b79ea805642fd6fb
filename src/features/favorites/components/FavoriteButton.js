import { useTranslation } from 'react-i18next';
import { useDispatch, useSelector } from 'react-redux';
import IconButton from '../../../ui/IconButton';
import { toggleFavorite } from '../favoriteActions';
import { selectIsFavorite } from '../favoriteSelectors';

/** `variant` is an <IconButton> variant. */
export default function FavoriteButton({ location, variant }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const isFavorite = useSelector((state) => selectIsFavorite(state, location.id));
  return (
    <IconButton
      icon={isFavorite ? 'heart' : 'heart-outline'}
      color={isFavorite ? 'favorite' : 'text'}
      label={t(isFavorite ? 'favorites.remove' : 'favorites.add')}
      variant={variant}
      onPress={() => dispatch(toggleFavorite(location))}
    />
  );
}
