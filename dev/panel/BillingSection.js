import Chip from '../../src/ui/Chip';
import { updateClientState, useClientState } from '../fakeBilling/fakeStoreClient';
import SubscriptionList from '../fakeBilling/SubscriptionList';

export default function BillingSection() {
  const { isReachable } = useClientState();
  return (
    <>
      <Chip
        label="Store reachable"
        isSelected={isReachable}
        onPress={() => updateClientState({ isReachable: !isReachable })}
      />
      <SubscriptionList />
    </>
  );
}
