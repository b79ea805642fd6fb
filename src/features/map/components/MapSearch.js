import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { useIsFocused } from '@react-navigation/native';
import IconButton from '../../../ui/IconButton';
import SearchField from '../../../ui/SearchField';
import { colors, spacing } from '../../../ui/theme';
import { useBackHandler } from '../../../ui/useBackHandler';
import { floatingStyle } from '../mapLayout';
import { overlayClosed, searchOpened, selectMapState } from '../mapSlice';
import SearchResults from './SearchResults';

/** The search field, above `children` or, while the search is open, above its results. */
export default function MapSearch({ onSelect, children }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { top } = useSafeAreaInsets();
  const { isSearchOpen } = useSelector(selectMapState);
  const inputRef = useRef(null);
  const resultsRef = useRef(null);
  const [text, setText] = useState('');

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
        onSubmitEditing={() => resultsRef.current?.selectBestResult()}
        style={styles.field}
      />
      {isSearchOpen ? (
        <SearchResults ref={resultsRef} text={text.trim()} onSelect={selectResult} />
      ) : (
        children
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  open: { backgroundColor: colors.background },
  closed: { pointerEvents: 'box-none' },
  field: {
    ...floatingStyle,
    marginHorizontal: spacing.gutter,
    marginTop: spacing.md,
    marginBottom: 6,
  },
});
