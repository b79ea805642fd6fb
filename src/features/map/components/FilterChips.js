import { MEDIA_TYPES } from '@setward/domain/enums';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import Chip from '../../../ui/Chip';
import HorizontalList from '../../../ui/HorizontalList';
import { mediaTypeColors, mediaTypeIcons, spacing } from '../../../ui/theme';
import { filtersCleared, mediaTypeToggled, scopeChanged, selectMapState } from '../mapSlice';

export default function FilterChips({ show }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const mediaTypes = useSelector((state) => selectMapState(state).mediaTypes);
  const scope = useSelector((state) => selectMapState(state).scope);

  if (scope?.type === 'show') {
    const title = show?.title ?? t('map.unknownShow');
    return (
      <Chip
        isSelected
        label={title}
        icon={mediaTypeIcons[show?.media_type]}
        trailingIcon="close"
        accessibilityHint={t('map.clearShow')}
        onPress={() => dispatch(filtersCleared())}
        style={styles.showChip}
      />
    );
  }
  return (
    <HorizontalList gap={spacing.sm} style={styles.list}>
      <Chip
        label={t('catalog.mediaTypeFilter.all')}
        isSelected={mediaTypes.length === 0 && !scope}
        onPress={() => dispatch(filtersCleared())}
      />
      {MEDIA_TYPES.map((mediaType) => (
        <Chip
          key={mediaType}
          label={t(`catalog.mediaTypeFilter.${mediaType}`)}
          icon={mediaTypeIcons[mediaType]}
          iconColor={mediaTypeColors[mediaType]}
          isSelected={mediaTypes.includes(mediaType)}
          onPress={() => dispatch(mediaTypeToggled(mediaType))}
        />
      ))}
      <Chip
        label={t('map.favorites')}
        icon="heart"
        iconColor="favorite"
        isSelected={scope !== null}
        onPress={() => dispatch(scopeChanged(scope ? null : { type: 'favorites' }))}
      />
    </HorizontalList>
  );
}

const styles = StyleSheet.create({
  list: { marginHorizontal: 0 },
  showChip: { alignSelf: 'flex-start', maxWidth: '90%', marginLeft: spacing.gutter },
});
