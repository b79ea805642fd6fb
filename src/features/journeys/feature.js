import { withAccount } from '../auth/withAccount';
import { deleteJourney, updateJourney } from './journeyCommands';
import JourneyGeneratorScreen from './JourneyGeneratorScreen';
import JourneyScreen from './JourneyScreen';
import { selectJourneyLocationIds } from './journeySelectors';
import MyJourneysScreen from './MyJourneysScreen';
import PlanScreen from './PlanScreen';

export const journeysFeature = {
  tab: {
    name: 'Plan',
    component: PlanScreen,
    path: 'plan',
    icon: 'trail-sign',
    labelKey: 'journeys.tab',
  },
  screens: [
    { name: 'MyJourneys', component: withAccount(MyJourneysScreen), path: 'journeys' },
    {
      name: 'JourneyGenerator',
      component: withAccount(JourneyGeneratorScreen),
      path: 'journeys/new',
    },
    { name: 'Journey', component: withAccount(JourneyScreen), path: 'journeys/:journeyId' },
  ],
  commands: [updateJourney, deleteJourney],
  getUserSpecs: (uid) => [
    { collection: 'journeys', where: [['user_id', '==', uid]] },
    { collection: 'quotas', id: uid },
  ],
  selectSavedLocationIds: selectJourneyLocationIds,
};
