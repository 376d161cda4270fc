import AsyncStorage from '@react-native-async-storage/async-storage';

import type { KeyValueStorage } from '@/src/services';

export const storage: KeyValueStorage = AsyncStorage;
