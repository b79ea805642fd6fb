import { JOURNEY_GENRES } from '@setward/domain/journeys';
import { MAX_JOURNEY_INTERESTS } from '@setward/domain/schemas/journeys';
import difference from 'lodash/difference';
import intersection from 'lodash/intersection';
import union from 'lodash/union';
import xor from 'lodash/xor';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';
import AppText from '../../../ui/AppText';
import Chip from '../../../ui/Chip';
import HorizontalList from '../../../ui/HorizontalList';
import Section from '../../../ui/Section';
import { spacing } from '../../../ui/theme';
import { showToast } from '../../../ui/toast';
import { useCatalogPicker } from '../../catalog/hooks/useCatalogPicker';
import { watchlist } from '../../watchlist/watchlist';

const MAX_SUGGESTION_COUNT = 10;

/** `interests` holds show titles and genres. `areaShowTitles` were filmed in the chosen area. */
export default function InterestsField({ interests, areaShowTitles = [], onChange }) {
  const { t } = useTranslation();
  const pickRecord = useCatalogPicker();
  const watchlistTitles = useSelector(watchlist.selectItems)
    .filter((show) => show.is_available)
    .map((show) => show.title);
  const watchlistSuggestions = union(
    intersection(areaShowTitles, watchlistTitles),
    watchlistTitles,
  ).slice(0, MAX_SUGGESTION_COUNT);
  const areaSuggestions = difference(areaShowTitles, watchlistSuggestions).slice(
    0,
    MAX_SUGGESTION_COUNT,
  );
  const suggestionGroups = [
    { title: t('journeys.fromWatchlist'), values: watchlistSuggestions },
    { title: t('journeys.filmedHere'), values: areaSuggestions },
  ].filter(({ values }) => values.length > 0);
  const otherShowTitles = difference(
    interests,
    watchlistSuggestions,
    areaSuggestions,
    JOURNEY_GENRES,
  );

  function changeInterests(values) {
    if (values.length > MAX_JOURNEY_INTERESTS) {
      showToast(t('journeys.maxInterests', { max: MAX_JOURNEY_INTERESTS }), { tone: 'info' });
    } else {
      onChange(values);
    }
  }

  async function pickShow() {
    const show = await pickRecord('shows', t('journeys.addShow'));
    if (show) {
      changeInterests(union(interests, [show.title]));
    }
  }

  function renderChip(value) {
    return (
      <Chip
        key={value}
        label={JOURNEY_GENRES.includes(value) ? t(`journeys.genres.${value}`) : value}
        isSelected={interests.includes(value)}
        onPress={() => changeInterests(xor(interests, [value]))}
      />
    );
  }

  return (
    <Section title={t('journeys.interests')}>
      {suggestionGroups.map(({ title, values }) => (
        <View key={title}>
          <AppText variant="secondary">{title}</AppText>
          <HorizontalList gap={spacing.sm}>{values.map(renderChip)}</HorizontalList>
        </View>
      ))}
      <View style={styles.chips}>
        {otherShowTitles.map(renderChip)}
        <Chip icon="search" iconColor="link" label={t('journeys.addShow')} onPress={pickShow} />
      </View>
      <View>
        <AppText variant="secondary">{t('journeys.genresTitle')}</AppText>
        <View style={styles.chips}>{JOURNEY_GENRES.map(renderChip)}</View>
      </View>
    </Section>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.sm },
});
