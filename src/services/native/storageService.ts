import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { StorageService } from '../types';

const database = createAsyncStorage('app');

export const storageService: StorageService = {
  getItem: key => database.getItem(key),
  setItem: (key, value) => database.setItem(key, value),
  removeItem: key => database.removeItem(key),
  getAllKeys: () => database.getAllKeys(),
  getMany: keys => database.getMany([...keys]),
  removeMany: keys => database.removeMany([...keys]),
};
