import './mockLibraries';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { keyValueStorage } from '../../../src/services/native/keyValueStorage';
import { describeEachPlatform } from './platforms';

describeEachPlatform(os => {
  test('writes to the default AsyncStorage instance', async () => {
    await keyValueStorage.setItem('key', os);

    expect(await AsyncStorage.getItem('key')).toBe(os);
  });

  test('reads null for a removed key', async () => {
    await keyValueStorage.setItem('key', os);

    await keyValueStorage.removeItem('key');

    expect(await keyValueStorage.getItem('key')).toBeNull();
  });
});
