import { StatusBar } from 'expo-status-bar';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from './core/services';
import { waitForState } from './core/waitForState';
import AppNavigator from './navigation/AppNavigator';
import { selectIsStoreReady } from './sync/selectors';
import ErrorBoundary from './ui/ErrorBoundary';
import { colors, sizes } from './ui/theme';
import { useAppFonts } from './ui/useAppFonts';

export default function App({ store, services }) {
  const areFontsReady = useAppFonts();
  const [isStoreReady, setIsStoreReady] = useState(false);

  useEffect(() => {
    waitForState(store, selectIsStoreReady).then(() => setIsStoreReady(true));
  }, [store]);

  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar style="light" />
      <View testID="app" style={styles.column}>
        <SafeAreaProvider>
          <ErrorBoundary onError={services.crashReporter.reportError}>
            <Provider store={store}>
              <ServicesContext value={services}>
                {areFontsReady && isStoreReady && <AppNavigator />}
              </ServicesContext>
            </Provider>
          </ErrorBoundary>
        </SafeAreaProvider>
      </View>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, overflow: 'hidden' },
});
