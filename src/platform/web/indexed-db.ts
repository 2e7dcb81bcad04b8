import { type DBSchema, type IDBPDatabase, openDB } from 'idb';

/** Returns a getter of one connection, which opens on first use and again after it fails or closes. */
export function createDatabaseGetter<Schema extends DBSchema>(
  name: string,
  upgrade: (database: IDBPDatabase<Schema>) => void,
): () => Promise<IDBPDatabase<Schema>> {
  let connection: Promise<IDBPDatabase<Schema>> | undefined;
  const resetConnection = (): void => void (connection = undefined);

  function openConnection(): Promise<IDBPDatabase<Schema>> {
    const opening = openDB<Schema>(name, 1, {
      upgrade,
      terminated: resetConnection,
      // An open connection would block another tab's upgrade or deletion of the database.
      blocking() {
        resetConnection();
        void opening.then((database) => database.close());
      },
    });
    opening.catch(resetConnection);
    return opening;
  }

  return () => (connection ??= openConnection());
}

/** Matches the array keys that start with `prefix`. An array sorts after every string and number. */
export function createPrefixRange(...prefix: string[]): IDBKeyRange {
  return IDBKeyRange.bound(prefix, [...prefix, []]);
}

export function isQuotaError(error: unknown): boolean {
  return error instanceof DOMException && error.name === 'QuotaExceededError';
}
