import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch } from 'react-redux';
import AppText from '../../ui/AppText';
import Artwork from '../../ui/artwork/Artwork';
import Button from '../../ui/Button';
import Hero from '../../ui/Hero';
import Icon from '../../ui/Icon';
import LanguagePicker from '../../ui/LanguagePicker';
import { spacing } from '../../ui/theme';
import { onboardingCompleted } from './onboardingSlice';

const HERO_HEIGHT_RATIO = 0.52;

export default function OnboardingScreen({ navigation }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const { top, bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  function completeOnboarding(routeNames) {
    dispatch(onboardingCompleted());
    navigation.reset({ routes: routeNames.map((name) => ({ name })) });
  }

  return (
    <ScrollView bounces={false} contentContainerStyle={styles.screen}>
      <Hero
        height={(height - top) * HERO_HEIGHT_RATIO}
        picture={<Artwork scene="tower-bridge" palette="dusk" style={StyleSheet.absoluteFill} />}
      >
        <AppText role="heading" variant="hero">
          {t('onboarding.headline')}
        </AppText>
      </Hero>
      <View style={[styles.brand, { top: top + spacing.lg }]}>
        <Icon name="location" size={24} color="favorite" />
        <AppText variant="title">{t('onboarding.appName')}</AppText>
      </View>
      <View style={[styles.content, { paddingBottom: bottom + spacing.lg }]}>
        <AppText color="muted">{t('onboarding.explainer')}</AppText>
        <LanguagePicker />
        <View style={styles.actions}>
          <Button
            label={t('onboarding.continueAsGuest')}
            onPress={() => completeOnboarding(['Tabs'])}
          />
          <Button
            variant="secondary"
            label={t('common.signIn')}
            onPress={() => completeOnboarding(['Tabs', 'SignIn'])}
          />
        </View>
      </View>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  screen: { flexGrow: 1 },
  brand: {
    position: 'absolute',
    left: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
  },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: spacing.gutter },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: 10 },
});
