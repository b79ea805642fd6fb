import { registerRootComponent } from 'expo';
import App from '../src/App';
import { createAppStore } from '../src/store';
import { createDevAdapters } from './app/createDevAdapters';
import { signInWithTestLogin } from './app/signInWithTestLogin';
import { fakeDevice } from './fakeDevice/fakeDevice';
import DevFrame from './panel/DevFrame';

const { store, services } = createAppStore(createDevAdapters());

// Browser tests drive the stand-ins through this object.
globalThis.setwardDev = {
  store,
  services,
  fakeDevice,
  signIn: (email) => signInWithTestLogin({ store, services }, email),
};

registerRootComponent(() => (
  <DevFrame store={store} services={services}>
    <App store={store} services={services} />
  </DevFrame>
));
