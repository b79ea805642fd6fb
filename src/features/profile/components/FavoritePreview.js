import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import LocationCard from '../../catalog/components/LocationCard';
import FavoriteButton from '../../favorites/components/FavoriteButton';

function FavoritePreview({ item: location }) {
  const navigation = useNavigation();
  return (
    <LocationCard
      location={location}
      action={<FavoriteButton location={location} variant="floating" />}
      onPress={() => navigation.navigate('Location', { locationId: location.id })}
    />
  );
}

export default memo(FavoritePreview);
