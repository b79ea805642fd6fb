import dayjs from 'dayjs';
import { useEffect } from 'react';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import ButtonRow from '../../src/ui/ButtonRow';
import Card from '../../src/ui/Card';
import { showErrorToast } from '../../src/ui/toast';
import { requestSubscriptions, useClientState } from './fakeStoreClient';

const EVENT_LABELS_BY_STATE = {
  PENDING: { renew: 'Approve payment', expire: 'Decline payment' },
  ACTIVE: { renew: 'Renew', cancel: 'Cancel renewal', expire: 'Refund' },
  CANCELED: { renew: 'Renew', expire: 'Expire' },
  EXPIRED: {},
};

/** This device's test subscriptions. Each button makes the store notify the server. */
export default function SubscriptionList() {
  const { subscriptions } = useClientState();

  useEffect(() => {
    requestSubscriptions().catch(showErrorToast);
  }, []);

  if (subscriptions.length === 0) {
    return <AppText variant="secondary">This device has made no test purchase.</AppText>;
  }
  return subscriptions.map(({ token, state, expiresAtMs }) => (
    <Card key={token}>
      <AppText variant="smallLabel">
        {state} · period ends {dayjs(expiresAtMs).format('ll')}
      </AppText>
      <ButtonRow>
        {Object.entries(EVENT_LABELS_BY_STATE[state]).map(([event, label]) => (
          <Button
            key={event}
            variant="secondary"
            label={label}
            onPress={() => requestSubscriptions('PATCH', { token, event }).catch(showErrorToast)}
          />
        ))}
      </ButtonRow>
    </Card>
  ));
}
