import type { Coordinates } from '../photo/metadata';
import { decodePlaceTable } from './place-table';

/** Resolves to null far from any town. Rejects when the table cannot be loaded. */
export type PlaceFinder = (position: Coordinates) => Promise<string | null>;

/** Loads the table for the first search, and again after a failure. */
export function createPlaceFinder(loadTableBytes: () => Promise<Uint8Array>): PlaceFinder {
  let table: Promise<ReturnType<typeof decodePlaceTable>> | undefined;
  // Most photos of a project share a few locations, and a search in a dense region visits 1,000 places.
  const namesByCell = new Map<string, string | null>();

  return async (position) => {
    const searchTable = await (table ??= loadTableBytes().then(decodePlaceTable)).catch(
      (error: unknown) => {
        table = undefined;
        throw error;
      },
    );
    const cell = `${position.latitude.toFixed(2)},${position.longitude.toFixed(2)}`;
    if (!namesByCell.has(cell)) namesByCell.set(cell, searchTable(position));
    return namesByCell.get(cell) ?? null;
  };
}
