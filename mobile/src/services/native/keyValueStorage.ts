import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../storage';

/** The default instance is excluded from iOS backups; one from createAsyncStorage may not be. */
export const keyValueStorage: KeyValueStorage = AsyncStorage;
