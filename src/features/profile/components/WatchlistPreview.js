import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import Touchable from '../../../ui/Touchable';
import ShowPoster from '../../catalog/components/ShowPoster';

const POSTER_WIDTH = 88;

function WatchlistPreview({ item: show }) {
  const navigation = useNavigation();
  return (
    show.is_available && (
      <Touchable
        label={show.title}
        onPress={() => navigation.navigate('Show', { showId: show.id })}
      >
        <ShowPoster show={show} width={POSTER_WIDTH} />
      </Touchable>
    )
  );
}

export default memo(WatchlistPreview);
