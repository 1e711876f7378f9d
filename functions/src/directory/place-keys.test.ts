import { intersection } from 'es-toolkit';

import { buildPlaceKeys, listAddressKeys } from './place-keys';

test.each([
  ['雪兰莪八打灵再也10号', '八打灵再也', 1],
  ['8 Jalan 20/7, Taman Paramount', 'Taman Paramount', 1],
  ['8 Jalan SS21/1', 'SS 2', 0],
])('the address "%s" and the place "%s" share %i keys', (address, label, expectedCount) => {
  expect(intersection(listAddressKeys(address), buildPlaceKeys(label))).toHaveLength(expectedCount);
});
