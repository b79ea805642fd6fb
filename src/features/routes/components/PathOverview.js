import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import MiniMap from '../../../ui/map/MiniMap';
import { spacing } from '../../../ui/theme';
import { useStopsCaption } from '../hooks/useStopsCaption';

/** The map and the total distance of `stopList`, the result of useStops. */
export default function PathOverview({ stopList, mapHeight = 162, action }) {
  const { t } = useTranslation();
  const caption = useStopsCaption(stopList);
  return (
    <View style={styles.overview}>
      <MiniMap stops={stopList.path} height={mapHeight} />
      <View style={styles.row}>
        <View style={styles.text}>
          <AppText variant="label">{caption}</AppText>
          {stopList.path.length > 1 && (
            <AppText variant="secondary">{t('routes.straightLine')}</AppText>
          )}
        </View>
        {action}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  overview: { gap: spacing.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.sm },
  text: { flexGrow: 1 },
});
