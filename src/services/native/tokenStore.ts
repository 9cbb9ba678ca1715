import type { AsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
} from 'react-native-keychain';
import type { TokenStore } from '../TokenStore';

const KEYCHAIN_ITEM = { service: 'com.wrenchline.app.session' };
const HAS_SAVED_TOKENS_KEY = 'hasSavedTokens';

/**
 * iOS keeps keychain items after an uninstall but deletes `installationStorage`, so a marker there
 * distinguishes this installation's tokens from those of an earlier one.
 */
export function createTokenStore(installationStorage: AsyncStorage): TokenStore {
  async function clearTokens(): Promise<void> {
    await resetGenericPassword(KEYCHAIN_ITEM);
  }

  return {
    async loadTokens() {
      if ((await installationStorage.getItem(HAS_SAVED_TOKENS_KEY)) === null) {
        await clearTokens();
      }
      const item = await getGenericPassword(KEYCHAIN_ITEM);
      return item ? JSON.parse(item.password) : null;
    },
    async saveTokens(tokens) {
      await installationStorage.setItem(HAS_SAVED_TOKENS_KEY, 'true');
      const result = await setGenericPassword('tokens', JSON.stringify(tokens), {
        ...KEYCHAIN_ITEM,
        accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      });
      if (!result) {
        throw new Error(`setGenericPassword failed for service "${KEYCHAIN_ITEM.service}"`);
      }
    },
    clearTokens,
  };
}
