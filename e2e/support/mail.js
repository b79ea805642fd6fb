import { randomUUID } from 'node:crypto';
import { connectToStack } from '../../dev/stack/connectToStack.js';

/** Returns an address that has no account and no mail. */
export function createEmailAddress() {
  return `robin+${randomUUID().slice(0, 8)}@setward.test`;
}

/** Resolves to the latest sign-in mail to `email`, with its `code`, `link` and `htmlUrl`. */
export async function readSignInMail(email) {
  const messagesUrl = `${connectToStack().addresses.devServerUrl}/mail/messages`;
  const response = await fetch(`${messagesUrl}?${new URLSearchParams({ to: email })}`);
  const [message] = await response.json();
  const [link] = message.text.match(/http\S+/);
  const code = new URLSearchParams(new URL(link).hash.slice(1)).get('code');
  return { ...message, code, link, htmlUrl: `${messagesUrl}/${message.id}` };
}
