import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { SafeAreaProvider, SafeAreaView } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import { ServicesContext } from '../../src/core/services';
import AppText from '../../src/ui/AppText';
import Chip from '../../src/ui/Chip';
import HorizontalList from '../../src/ui/HorizontalList';
import { colors, sizes, spacing } from '../../src/ui/theme';
import Touchable from '../../src/ui/Touchable';
import StoreSheet from '../fakeBilling/StoreSheet';
import AccountSection from './AccountSection';
import BillingSection from './BillingSection';
import DeviceSection from './DeviceSection';
import InboxSection from './InboxSection';
import { DEV_BAR_HEIGHT } from './panelSize';
import PushSection from './PushSection';

const SECTIONS = {
  Logins: AccountSection,
  Inbox: InboxSection,
  Device: DeviceSection,
  Push: PushSection,
  Store: BillingSection,
};

/** Places the dev panel below the app. Opening it shrinks the app instead of covering it. */
export default function DevFrame({ store, services, children }) {
  const [isOpen, setIsOpen] = useState(false);
  const [sectionName, setSectionName] = useState('Logins');
  const Section = SECTIONS[sectionName];
  return (
    <SafeAreaProvider style={styles.frame}>
      {children}
      <StoreSheet />
      <SafeAreaView testID="dev-panel" edges={['bottom']} style={styles.panel}>
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.bar}>
          <AppText variant="caption">Dev panel</AppText>
        </Touchable>
        {isOpen && (
          <View style={styles.body}>
            <HorizontalList gap={spacing.xs}>
              {Object.keys(SECTIONS).map((name) => (
                <Chip
                  key={name}
                  label={name}
                  isSelected={name === sectionName}
                  onPress={() => setSectionName(name)}
                />
              ))}
            </HorizontalList>
            <ScrollView contentContainerStyle={styles.section}>
              <Provider store={store}>
                <ServicesContext value={services}>
                  <Section />
                </ServicesContext>
              </Provider>
            </ScrollView>
          </View>
        )}
      </SafeAreaView>
    </SafeAreaProvider>
  );
}

const styles = StyleSheet.create({
  frame: { backgroundColor: colors.background },
  panel: { width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  bar: {
    height: DEV_BAR_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.border,
  },
  body: { height: 260, paddingHorizontal: spacing.gutter },
  section: { gap: spacing.sm, paddingVertical: spacing.sm },
});
