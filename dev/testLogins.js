export const TEST_PASSWORD = 'setward-test';

export const TEST_LOGINS = {
  member: { uid: 'test-member', email: 'member@setward.test', displayName: 'Alex' },
  premium: { uid: 'test-premium', email: 'premium@setward.test', displayName: 'Priya' },
  curator: { uid: 'test-curator', email: 'curator@setward.test', displayName: 'Camille' },
};
