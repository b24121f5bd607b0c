import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  clearQueryStorage,
  MAX_ENTRY_LENGTH,
  MAX_TOTAL_LENGTH,
  QUERY_KEY_PREFIX,
  queryStorage,
} from '@/services/api/query-storage';

const getKey = (index) => `${QUERY_KEY_PREFIX}-${index}`;

afterEach(clearQueryStorage);

it('evicts the least recently written entry when the total limit is exceeded', async () => {
  const value = 'x'.repeat(MAX_TOTAL_LENGTH / 4);

  for (const index of [0, 1, 2, 3, 0, 4]) await queryStorage.setItem(getKey(index), value);

  expect(await AsyncStorage.getAllKeys()).toEqual([0, 2, 3, 4].map(getKey));
});

it('removes the older value of an entry that has become too long', async () => {
  await queryStorage.setItem(getKey(0), 'older value');

  await queryStorage.setItem(getKey(0), 'x'.repeat(MAX_ENTRY_LENGTH + 1));

  expect(await queryStorage.getItem(getKey(0))).toBeNull();
});

it('clears only cached queries', async () => {
  await queryStorage.setItem(getKey(0), 'cached');
  await AsyncStorage.setItem('theme-preference', 'dark');

  await clearQueryStorage();

  expect(await AsyncStorage.getAllKeys()).toEqual(['theme-preference']);
});
