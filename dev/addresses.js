import mapValues from 'lodash/mapValues.js';

export const PROJECT_ID = 'demo-setward';

export const DEFAULT_PORTS = {
  app: 8081,
  devServer: 8082,
  smtp: 2525,
  auth: 9099,
  firestore: 8080,
  firestoreWebsocket: 9150,
  functions: 5001,
  hub: 4400,
  logging: 4500,
  eventarc: 9299,
  tasks: 9499,
};

/** Returns the addresses of the development stack whose ports are shifted by `portOffset`. */
export function getAddresses(portOffset, host = '127.0.0.1') {
  const ports = mapValues(DEFAULT_PORTS, (port) => port + portOffset);
  return {
    host,
    portOffset,
    ports,
    appUrl: `http://${host}:${ports.app}`,
    devServerUrl: `http://${host}:${ports.devServer}`,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/us-central1`,
  };
}
