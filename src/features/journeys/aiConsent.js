import { getCollectionSelector, saveLocalRecord } from '../../sync/userDataSlice';

const CONSENTS = 'consents';
const AI_CONSENT_ID = 'ai';

export function selectHasAiConsent(state) {
  return AI_CONSENT_ID in getCollectionSelector(CONSENTS)(state);
}

export function grantAiConsent() {
  return saveLocalRecord(CONSENTS, { id: AI_CONSENT_ID });
}
