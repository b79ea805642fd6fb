/* global jest */
jest.mock('../../src/testing/createFakeBackend', () => {
  const { createFakeBackend } = jest.requireActual('../../src/testing/createFakeBackend');
  const { addBackendIndexGuard } = require('./addBackendIndexGuard');
  return { createFakeBackend: (records) => addBackendIndexGuard(createFakeBackend(records)) };
});
