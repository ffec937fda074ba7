import AsyncStorage from '@react-native-async-storage/async-storage';

import { asyncStorage } from '@/infrastructure/async-storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);

beforeEach(async () => {
  await AsyncStorage.clear();
  jest.clearAllMocks();
});

it('reads a value until it is removed', async () => {
  await asyncStorage.set('a', '1');
  expect(await asyncStorage.get('a')).toBe('1');

  await asyncStorage.remove('a');
  expect(await asyncStorage.get('a')).toBeNull();
});

it('lists the keys that batch writes leave', async () => {
  await asyncStorage.multiSet(Object.entries({ a: '1', b: '2', c: '3' }));
  await asyncStorage.multiRemove(['a', 'c']);

  expect(await asyncStorage.getAllKeys()).toEqual(['b']);
});

it('returns the values of a batch in key order, with null for an absent key', async () => {
  await asyncStorage.multiSet(Object.entries({ a: '1', b: '2' }));

  expect(await asyncStorage.multiGet(['b', 'absent', 'a'])).toEqual(['2', null, '1']);
});

it.each(['multiGet', 'multiSet', 'multiRemove'] as const)(
  'skips an empty %s, which Android would fail',
  async (method) => {
    await asyncStorage[method]([]);

    expect(AsyncStorage[method]).not.toHaveBeenCalled();
  },
);

it('rejects when a batch write fails', async () => {
  // The library rejects a batch with a list of errors.
  const errors = [new Error('database or disk is full')];
  jest.mocked(AsyncStorage.multiSet).mockRejectedValueOnce(errors);

  await expect(asyncStorage.multiSet([['a', '1']])).rejects.toBe(errors);
});
