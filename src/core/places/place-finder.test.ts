import { readFile } from 'node:fs/promises';

import { createPlaceFinder } from './place-finder';

const loadTable = () => readFile('assets/generated/places.bin');
const findPlaceName = createPlaceFinder(loadTable);

test.each([
  ['the Eiffel Tower', 48.8584, 2.2945, 'Paris'],
  ['Shibuya Crossing', 35.6595, 139.7005, 'Tokyo'],
  ['Bondi Beach', -33.8908, 151.2743, 'Sydney'],
  ['Ibirapuera Park', -23.5874, -46.6576, 'São Paulo'],
  ['a small town', 46.0207, 7.7491, 'Zermatt'],
  ['the open Atlantic', 30, -40, null],
])('names %s', async (_, latitude, longitude, expected) => {
  expect(await findPlaceName({ latitude, longitude })).toBe(expected);
});

test('loads the table on demand, once, and again after a failure', async () => {
  const loadBytes = jest.fn(loadTable).mockRejectedValueOnce(new Error('offline'));
  const findName = createPlaceFinder(loadBytes);
  const position = { latitude: 38.72, longitude: -9.14 };
  expect(loadBytes).not.toHaveBeenCalled();
  await expect(findName(position)).rejects.toThrow('offline');
  expect(await Promise.all([findName(position), findName(position)])).toEqual(['Lisbon', 'Lisbon']);
  expect(loadBytes).toHaveBeenCalledTimes(2);
});
