import { setGenericPassword } from 'react-native-keychain';
import { createTokenStore } from './tokenStore';

jest.mock('react-native-keychain', () => {
  const items = new Map();
  return {
    ACCESSIBLE: {},
    getGenericPassword: async ({ service }) => items.get(service) ?? false,
    setGenericPassword: jest.fn(async (_username, password, { service }) =>
      items.set(service, { password }),
    ),
    resetGenericPassword: async ({ service }) => items.delete(service),
  };
});

const TOKENS = { accessToken: 'access', refreshToken: 'refresh' };

function createInstallationStorage() {
  const values = new Map();
  return {
    getItem: async key => values.get(key) ?? null,
    setItem: async (key, value) => values.set(key, value),
  };
}

test('tokens survive a restart', async () => {
  const storage = createInstallationStorage();
  await createTokenStore(storage).saveTokens(TOKENS);
  expect(await createTokenStore(storage).loadTokens()).toEqual(TOKENS);
});

test('tokens from an earlier installation are discarded', async () => {
  await createTokenStore(createInstallationStorage()).saveTokens(TOKENS);
  expect(await createTokenStore(createInstallationStorage()).loadTokens()).toBeNull();
});

test('a refused keychain write is an error', async () => {
  setGenericPassword.mockResolvedValueOnce(false);
  await expect(createTokenStore(createInstallationStorage()).saveTokens(TOKENS)).rejects.toThrow(
    'setGenericPassword failed',
  );
});
