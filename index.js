import { registerRootComponent } from 'expo';
import { createAdapters } from './src/adapters/createAdapters';
import { parseSettings } from './src/adapters/settings';
import App from './src/App';
import { createAppStore } from './src/store';

// This runs at module scope, because it defines the background location task, and a background
// launch mounts no component.
const { store, services } = createAppStore(createAdapters(parseSettings()));

registerRootComponent(() => <App store={store} services={services} />);
