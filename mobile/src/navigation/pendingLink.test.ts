import { endSession } from '@/stores/session';

import { getLaunchUrl } from './pendingLink';

jest.mock('expo-linking', () => ({ getLinkingURL: () => 'cabriole://track/secret-token' }));

test('returns the launch URL until a session ends', async () => {
  expect(getLaunchUrl()).toBe('cabriole://track/secret-token');

  await endSession('signedOut');

  expect(getLaunchUrl()).toBeNull();
});
