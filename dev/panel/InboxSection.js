import { getActionFromState, getStateFromPath } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { navigationRef } from '../../src/core/navigation';
import { linking } from '../../src/navigation/linking';
import AppText from '../../src/ui/AppText';
import Button from '../../src/ui/Button';
import ButtonRow from '../../src/ui/ButtonRow';
import Card from '../../src/ui/Card';
import { openExternalUrl } from '../../src/ui/openExternalUrl';
import { stackAddresses } from '../app/stackAddresses';

const MESSAGES_URL = `${stackAddresses.devServerUrl}/mail/messages`;
const POLL_INTERVAL_MS = 1000;

// The same steps as React Navigation takes when the system delivers a link to a running app.
function openAppPath(appPath) {
  const state = getStateFromPath(appPath, linking.config);
  navigationRef.dispatch(getActionFromState(state, linking.config));
}

export default function InboxSection() {
  const [messages, setMessages] = useState([]);

  useEffect(() => {
    // Offline, the last list stays.
    const loadMessages = () =>
      fetch(MESSAGES_URL)
        .then((response) => response.json())
        .then(setMessages, () => {});
    loadMessages();
    const timer = setInterval(loadMessages, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);

  if (messages.length === 0) {
    return <AppText variant="secondary">Sign-in mail to any address arrives here.</AppText>;
  }
  return messages.map(({ id, to, subject, appPath }) => (
    <Card key={id} role="group" aria-label={`Mail to ${to}`}>
      <AppText variant="caption">To {to}</AppText>
      <AppText variant="smallLabel" selectable>
        {subject}
      </AppText>
      <ButtonRow>
        {appPath && <Button label="Open link" onPress={() => openAppPath(appPath)} />}
        <Button
          variant="secondary"
          label="View mail"
          onPress={() => openExternalUrl(`${MESSAGES_URL}/${id}`)}
        />
      </ButtonRow>
    </Card>
  ));
}
