/** Returns mocks of a permission that is missing until it is requested. */
export function createPermissionMocks(grantedResult = { granted: true }) {
  const getPermission = jest.fn(async () => ({ granted: false }));
  const requestPermission = jest.fn(async () => {
    getPermission.mockResolvedValue(grantedResult);
    return grantedResult;
  });
  return { getPermission, requestPermission };
}

export function createAlertAdapters() {
  return {
    backgroundLocation: {
      ...createPermissionMocks(),
      defineTask: jest.fn(),
      startUpdates: jest.fn(async () => {}),
      stopUpdates: jest.fn(async () => {}),
    },
    pushGateway: {
      ...createPermissionMocks(),
      register: jest.fn(async () => ({ push_token: 'token-1', platform: 'ios' })),
      onReceive: jest.fn(() => () => {}),
      onOpen: jest.fn(),
    },
  };
}
