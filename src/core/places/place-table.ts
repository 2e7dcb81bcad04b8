import { around, distance } from 'geokdbush';
import KDBush from 'kdbush';

import type { Coordinates } from '../photo/metadata';

const SEARCH_RADIUS_KM = 50;
/** Coordinates are rounded to 1/128 degree (under 1 km), which makes the table compress well. */
const STEPS_PER_DEGREE = 128;
const POPULATION_STEPS_PER_OCTAVE = 8;

export interface Place extends Coordinates {
  readonly name: string;
  readonly population: number;
}

/**
 * Serialises `places` as a built KDBush index, followed by three columns: logarithmic populations
 * (one byte each), name lengths (one byte each) and UTF-8 names. The last 4 bytes hold the index size.
 */
export function encodePlaceTable(places: readonly Place[]): Uint8Array {
  const roundDegrees = (value: number): number =>
    Math.round(value * STEPS_PER_DEGREE) / STEPS_PER_DEGREE;
  const index = new KDBush(places.length, 64, Float32Array);
  for (const place of places)
    index.add(roundDegrees(place.longitude), roundDegrees(place.latitude));
  index.finish();
  const names = places.map(({ name }) => new TextEncoder().encode(name));
  return Uint8Array.from([
    ...new Uint8Array(index.data),
    ...places.map(({ population }) =>
      Math.round(Math.log2(population) * POPULATION_STEPS_PER_OCTAVE),
    ),
    ...names.map((name) => name.length),
    ...names.flatMap((name) => [...name]),
    ...new Uint8Array(Uint32Array.of(index.data.byteLength).buffer),
  ]);
}

/**
 * Returns a search for the name that a visitor would use. The nearest place is often a suburb, so
 * it minimises `(km + 1) / sqrt(population)`.
 */
export function decodePlaceTable(bytes: Uint8Array): (position: Coordinates) => string | null {
  const [indexByteCount = 0] = new Uint32Array(new Uint8Array(bytes.subarray(-4)).buffer);
  const index = KDBush.from(new Uint8Array(bytes.subarray(0, indexByteCount)).buffer);
  const { numItems: placeCount, ids, coords } = index;
  const populations = bytes.subarray(indexByteCount);
  const nameLengths = populations.subarray(placeCount);
  const names = nameLengths.subarray(placeCount);
  const nameOffsets = new Uint32Array(placeCount + 1);
  const coordinateOffsets = new Uint32Array(placeCount);
  for (let row = 0; row < placeCount; row++) {
    nameOffsets[row + 1] = nameOffsets[row]! + nameLengths[row]!;
    coordinateOffsets[ids[row]!] = 2 * row;
  }

  return ({ latitude, longitude }) => {
    let [bestId, bestCost] = [-1, Infinity];
    for (const id of around(index, longitude, latitude, Infinity, SEARCH_RADIUS_KM)) {
      const offset = coordinateOffsets[id]!;
      const distanceKm = distance(longitude, latitude, coords[offset]!, coords[offset + 1]!);
      const cost =
        (distanceKm + 1) / Math.sqrt(2 ** (populations[id]! / POPULATION_STEPS_PER_OCTAVE));
      if (cost < bestCost) [bestId, bestCost] = [id, cost];
    }
    if (bestId < 0) return null;
    return new TextDecoder().decode(names.subarray(nameOffsets[bestId], nameOffsets[bestId + 1]));
  };
}
