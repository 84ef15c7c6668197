import { digestStringAsync } from 'expo-crypto';

import { hashText } from './hashText.js';

jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digestStringAsync: jest.fn(),
}));

test('returns the native SHA-256 digest of the text', async () => {
  digestStringAsync.mockResolvedValue('0a1b');

  expect(await hashText('Almacén')).toBe('0a1b');
  expect(digestStringAsync).toHaveBeenCalledWith('SHA-256', 'Almacén');
});
