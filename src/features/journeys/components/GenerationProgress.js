import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import AppText from '../../../ui/AppText';
import Artwork from '../../../ui/artwork/Artwork';
import Screen from '../../../ui/Screen';
import { colors, radii, spacing } from '../../../ui/theme';

const SLOW_GENERATION_MS = 15_000;

/** Replaces the generator or the journey while a journey is being generated. */
export default function GenerationProgress({ area }) {
  const { t } = useTranslation();
  const [isSlow, setIsSlow] = useState(false);

  useEffect(() => {
    const timer = setTimeout(() => setIsSlow(true), SLOW_GENERATION_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Screen title={area}>
      <View style={styles.progress}>
        <Artwork scene="studio" palette="dusk" style={styles.picture} />
        <AppText variant="title" align="center">
          {t('journeys.generating')}
        </AppText>
        <AppText role="status" color="muted" align="center">
          {t(isSlow ? 'journeys.generatingSlow' : 'journeys.generatingHint')}
        </AppText>
        <ActivityIndicator size="large" aria-label={t('journeys.generating')} color={colors.link} />
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  progress: { flexGrow: 1, justifyContent: 'center', gap: spacing.lg, padding: spacing.lg },
  picture: { height: 200, borderRadius: radii.sheet },
});
