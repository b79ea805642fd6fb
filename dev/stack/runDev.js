import { DEV_ADDRESSES, EXPO_ENVIRONMENT } from './environment.js';
import { getStackDirectory, startStack, waitForPort } from './startStack.js';
import { runSupervised, startService } from './supervisor.js';

await runSupervised(async () => {
  const { host, ports, appUrl } = DEV_ADDRESSES;
  const directory = getStackDirectory(DEV_ADDRESSES);
  console.log('Starting the emulators and loading the starter catalog...');
  await startStack(DEV_ADDRESSES);
  startService('expo', ['start', 'dev', '--web', '--dev-client', `--port=${ports.app}`], {
    env: { ...EXPO_ENVIRONMENT, REACT_NATIVE_PACKAGER_HOSTNAME: host },
    logPath: `${directory}/expo.log`,
  });
  await waitForPort(host, ports.app);
  console.log(`Setward is ready at ${appUrl}\nLogs are in ${directory}. Ctrl-C stops everything.`);
});
