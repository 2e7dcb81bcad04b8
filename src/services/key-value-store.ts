/** Small persistent records, on AsyncStorage. */
export interface KeyValueStore {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
  getAllKeys(): Promise<readonly string[]>;
  /** Reports keys that another browser tab wrote. Returns the function that unsubscribes. */
  subscribeToExternalChanges(listener: (key: string) => void): () => void;
}
