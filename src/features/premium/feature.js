import PremiumScreen from './PremiumScreen';
import { purchaseSlice } from './purchaseSlice';
import { startPurchases } from './services/startPurchases';

export const premiumFeature = {
  screens: [{ name: 'Premium', component: PremiumScreen, path: 'premium' }],
  slices: [purchaseSlice],
  start: startPurchases,
};
