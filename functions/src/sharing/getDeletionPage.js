import { createTranslator } from '../core/createTranslator.js';
import { DELETION_PAGE_MESSAGES } from './deletionPageMessages.js';

const translate = createTranslator(DELETION_PAGE_MESSAGES);

/** Google Play requires a web page on which a user without the app can request a deletion. */
export async function getDeletionPage({ locale, settings: { CONTACT_EMAIL: email } }) {
  const t = (key) => translate(locale, key);
  return {
    isPublic: true,
    appPath: 'delete-account',
    title: t('title'),
    summary: t('summary'),
    items: Object.keys(DELETION_PAGE_MESSAGES.en.items).map((name) => t(`items.${name}`)),
    body: t('steps'),
    contact: email && {
      intro: t('contact'),
      email,
      url: `mailto:${email}?subject=${encodeURIComponent(t('title'))}`,
    },
    notes: [t('subscription'), t('retention')],
  };
}
