import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useDispatch, useSelector } from 'react-redux';
import { navigationReady, navigationRef } from '../core/navigation';
import { collectFeatureValues } from '../featureRegistry';
import { selectIsOnboardingCompleted } from '../features/onboarding/onboardingSlice';
import { selectLocale } from '../i18n/localeSlice';
import { TextLocaleContext } from '../ui/AppText';
import DialogProvider from '../ui/dialogs/DialogProvider';
import { colors } from '../ui/theme';
import ToastHost from '../ui/ToastHost';
import { linking } from './linking';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();
const theme = { ...DarkTheme, colors: { ...DarkTheme.colors, background: colors.background } };

export default function AppNavigator() {
  const dispatch = useDispatch();
  const locale = useSelector(selectLocale);
  const isOnboardingCompleted = useSelector(selectIsOnboardingCompleted);
  return (
    <TextLocaleContext value={locale}>
      <NavigationContainer
        ref={navigationRef}
        theme={theme}
        linking={linking}
        documentTitle={{ enabled: false }}
        onReady={() => dispatch(navigationReady())}
      >
        <DialogProvider>
          <Stack.Navigator
            initialRouteName={isOnboardingCompleted ? 'Tabs' : 'Onboarding'}
            screenOptions={{ headerShown: false }}
          >
            <Stack.Screen name="Tabs" component={TabNavigator} />
            {collectFeatureValues('screens').map(({ name, component }) => (
              <Stack.Screen key={name} name={name} component={component} />
            ))}
          </Stack.Navigator>
          {collectFeatureValues('Overlay').map((Overlay, index) => (
            <Overlay key={index} />
          ))}
        </DialogProvider>
      </NavigationContainer>
      <ToastHost />
    </TextLocaleContext>
  );
}
