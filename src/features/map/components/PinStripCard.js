import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import { colors, spacing } from '../../../ui/theme';
import LocationRow from '../../catalog/components/LocationRow';
import FavoriteButton from '../../favorites/components/FavoriteButton';
import { selectMapState } from '../mapSlice';

function PinStripCard({ pin, width, onPress }) {
  const isSelected = useSelector((state) => selectMapState(state).selectedPin?.id === pin.id);
  return (
    <View style={{ width }}>
      <LocationRow
        location={pin}
        numberOfLines={1}
        action={<FavoriteButton location={pin} />}
        onPress={onPress}
        style={[styles.card, isSelected && styles.selectedCard]}
      />
    </View>
  );
}

export default memo(PinStripCard);

const styles = StyleSheet.create({
  card: { marginLeft: spacing.gutter, marginRight: -spacing.sm, borderColor: colors.borderStrong },
  selectedCard: { borderColor: colors.link },
});
