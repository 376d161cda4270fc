import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

import type { KeyValueStorage } from '@/src/services';

import { splitStorage } from './split-storage';

// Android writes a value over 2 MB but can't read it back. iOS has no such limit, and no transactions.
export const storage: KeyValueStorage =
  Platform.OS === 'android' ? splitStorage(AsyncStorage) : AsyncStorage;
