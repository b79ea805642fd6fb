import { defineJsonSecret } from 'firebase-functions/params';
import { createAdapters } from './src/adapters/createAdapters.js';
import { createFunctions } from './src/createFunctions.js';
import { parseSettings } from './src/settings.js';

// One JSON object holds the confidential settings, so that each of them can be absent.
const secrets = defineJsonSecret('SETWARD_SECRETS');

const functions = createFunctions(
  () => createAdapters(parseSettings({ ...process.env, ...secrets.value() })),
  { secrets: [secrets] },
);

// The Functions runtime loads this module with require(), which returns this export's value.
export { functions as 'module.exports' };
