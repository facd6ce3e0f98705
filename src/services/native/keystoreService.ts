import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { KeystoreService } from '../types';

const SERVICE = 'app.somedayisles.session';
const MARKER_KEY = 'hasWrittenSecret';

// The iOS keychain survives an uninstall and this database does not. Without
// the marker, reinstalling on a shared tablet would restore the last session.
const installation = createAsyncStorage('installation');

export const keystoreService: KeystoreService = {
  async readSecret() {
    if (!(await installation.getItem(MARKER_KEY))) {
      return null;
    }
    const credentials = await getGenericPassword({ service: SERVICE });
    return credentials ? credentials.password : null;
  },

  async writeSecret(value) {
    await setGenericPassword('session', value, {
      service: SERVICE,
      // A token refresh can finish after the screen has locked.
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
    await installation.setItem(MARKER_KEY, 'true');
  },

  async clearSecret() {
    await resetGenericPassword({ service: SERVICE });
  },
};
