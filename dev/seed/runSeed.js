import { connectToStack } from '../stack/connectToStack.js';
import { TEST_LOGINS } from '../testLogins.js';
import { createAccount } from './createAccount.js';
import { seedAdmin } from './seedAdmin.js';
import { seedCatalog } from './seedCatalog.js';
import { seedCommunity } from './seedCommunity.js';
import { seedPlans } from './seedPlans.js';
import { seedSavedItems } from './seedSavedItems.js';

const services = connectToStack();

await Promise.all([
  seedCatalog(services),
  ...Object.entries(TEST_LOGINS).map(([kind, login]) =>
    createAccount(services, { ...login, kind }),
  ),
]);
await Promise.all([seedSavedItems(services), seedPlans(services), seedCommunity(services)]);
await seedAdmin(services);
