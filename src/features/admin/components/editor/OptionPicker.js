import { normalizeText } from '@setward/domain/searchText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Artwork from '../../../../ui/artwork/Artwork';
import EmptyState from '../../../../ui/EmptyState';
import Icon from '../../../../ui/Icon';
import MediaRow from '../../../../ui/MediaRow';
import RecordList from '../../../../ui/RecordList';
import SearchField from '../../../../ui/SearchField';
import { colors, radii, spacing } from '../../../../ui/theme';

function OptionRow({ option, isSelected, onSelect }) {
  return (
    <MediaRow
      picture={
        <>
          <Icon
            name={isSelected ? 'checkmark-circle' : 'ellipse-outline'}
            size={24}
            color={isSelected ? 'link' : 'borderStrong'}
          />
          {option.scene && (
            <Artwork scene={option.scene} seed={option.scene} style={styles.scene} />
          )}
        </>
      }
      title={option.label}
      onPress={() => onSelect(option)}
      style={isSelected && styles.selected}
    />
  );
}

/** A searchable list of `[{ value, label, scene }]`, for a tall sheet. `scene` is optional. */
export default function OptionPicker({ options, value, onSelect }) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const searchText = normalizeText(text);
  return (
    <>
      <SearchField
        label={t('admin.list.search')}
        value={text}
        onChangeText={setText}
        style={styles.search}
      />
      <RecordList
        data={options.filter(({ label }) => normalizeText(label).includes(searchText))}
        keyExtractor={(option) => String(option.value)}
        renderItem={({ item }) => (
          <OptionRow option={item} isSelected={item.value === value} onSelect={onSelect} />
        )}
        ListEmptyComponent={<EmptyState scene="desert" message={t('catalog.noMatches')} />}
      />
    </>
  );
}

const styles = StyleSheet.create({
  search: { marginHorizontal: spacing.gutter, marginBottom: spacing.md },
  scene: { width: 68, height: 48, borderRadius: radii.thumbnail },
  selected: { borderColor: colors.link },
});
