import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { memo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import IconButton from '../../../ui/IconButton';
import SearchField from '../../../ui/SearchField';
import SyncStatus from '../../../ui/SyncStatus';
import { colors, spacing } from '../../../ui/theme';
import { useBackHandler } from '../../../ui/useBackHandler';
import { floatingStyle, HEADER_HEIGHT } from '../mapLayout';
import { overlayClosed, searchOpened, selectMapState } from '../mapSlice';
import FilterChips from './FilterChips';
import SearchResults from './SearchResults';

// Fades the map's labels behind the status bar and the chips.
const HEADER_GRADIENT = [colors.background, colors.scrim, colors.transparentBackground];

/** The search field, above the filter chips or, while the search is open, above its results. */
function MapSearch({ show, onSelect }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const isSearchOpen = useSelector((state) => selectMapState(state).isSearchOpen);
  const inputRef = useRef(null);
  const [{ text, isSubmitted }, setQuery] = useState({ text: '', isSubmitted: false });
  const setText = (nextText) => setQuery({ text: nextText, isSubmitted: false });

  function closeSearch() {
    inputRef.current.blur();
    setText('');
    dispatch(overlayClosed());
  }

  function selectResult(result) {
    closeSearch();
    onSelect(result);
  }

  useBackHandler(useIsFocused() && isSearchOpen, closeSearch);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        StyleSheet.absoluteFill,
        isSearchOpen ? styles.open : styles.closed,
        { paddingTop: top },
      ]}
    >
      <LinearGradient
        colors={HEADER_GRADIENT}
        style={[styles.gradient, { height: top + HEADER_HEIGHT + spacing.xl }]}
      />
      <SearchField
        ref={inputRef}
        label={t('map.search.label')}
        value={text}
        leading={
          isSearchOpen ? (
            <IconButton icon="chevron-back" label={t('map.search.close')} onPress={closeSearch} />
          ) : null
        }
        onChangeText={setText}
        onFocus={() => dispatch(searchOpened())}
        onSubmitEditing={() => setQuery({ text, isSubmitted: true })}
        style={styles.field}
      />
      {isSearchOpen ? (
        <SearchResults text={text.trim()} isSubmitted={isSubmitted} onSelect={selectResult} />
      ) : (
        <>
          <FilterChips show={show} />
          <SyncStatus style={floatingStyle} />
        </>
      )}
    </KeyboardAvoidingView>
  );
}

export default memo(MapSearch);

const styles = StyleSheet.create({
  gradient: { position: 'absolute', top: 0, right: 0, left: 0, pointerEvents: 'none' },
  open: { backgroundColor: colors.background },
  closed: { pointerEvents: 'box-none' },
  field: {
    ...floatingStyle,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.md,
    marginBottom: 6,
  },
});
