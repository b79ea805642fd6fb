import './disableMetadataLookup.js';
import '../stack/setupAdminSdk.js';
import { createAdapters } from '../../functions/src/adapters/createAdapters.js';
import { createFunctions } from '../../functions/src/createFunctions.js';
import { createFakePurchaseVerifiers } from '../fakeBilling/createFakePurchaseVerifiers.js';
import { getStackAddresses } from '../stack/environment.js';
import { getDevSettings } from './getDevSettings.js';

const functions = createFunctions(() => {
  const addresses = getStackAddresses();
  return {
    ...createAdapters(getDevSettings(addresses)),
    purchaseVerifiers: createFakePurchaseVerifiers(addresses),
  };
});

// The emulator loads this module with require(), which returns this export's value.
export { functions as 'module.exports' };
