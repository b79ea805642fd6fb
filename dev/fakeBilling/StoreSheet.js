import { StyleSheet, View } from 'react-native';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import ButtonRow from '../../src/ui/ButtonRow';
import Sheet from '../../src/ui/dialogs/Sheet';
import { sizes } from '../../src/ui/theme';
import { TEST_OFFER, useClientState } from './fakeStoreClient';
import SubscriptionList from './SubscriptionList';

/** The sheets that a phone's store shows above the app. */
export default function StoreSheet() {
  const { sheet } = useClientState();
  if (!sheet) {
    return null;
  }
  return (
    <View style={styles.overlay}>
      {sheet.name === 'checkout' ? (
        <Sheet title="Test checkout" onClose={sheet.close}>
          <AppText>Setward Premium, {TEST_OFFER.price} a month. No real payment is made.</AppText>
          <Button label="Pay" onPress={() => sheet.close('ACTIVE')} />
          <ButtonRow>
            <Button variant="secondary" label="Pay later" onPress={() => sheet.close('PENDING')} />
            <Button
              variant="secondary"
              label="Decline card"
              onPress={() => sheet.close('DECLINED')}
            />
          </ButtonRow>
        </Sheet>
      ) : (
        <Sheet title="Test store subscriptions" onClose={sheet.close}>
          <SubscriptionList />
        </Sheet>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    zIndex: 1,
    width: '100%',
    height: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
  },
});
