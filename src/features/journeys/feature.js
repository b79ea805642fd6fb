import { selectJourneyLocationIds } from './journeySelectors';

export const journeysFeature = {
  getUserSpecs: (uid) => [
    { collection: 'journeys', where: [['user_id', '==', uid]] },
    { collection: 'quotas', id: uid },
  ],
  selectSavedLocationIds: selectJourneyLocationIds,
};
