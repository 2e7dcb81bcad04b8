export const TEST_PASSWORD = 'beatlock-test';

export const TEST_LOGINS = [
  { id: 'test-user-maya', handle: 'maya', email: 'maya@example.com' },
  { id: 'test-user-leo', handle: 'leo', email: 'leo@example.com' },
] as const;
