export interface UploadOptions {
  readonly senderId: string;
  readonly copyId: string;
  readonly signal: AbortSignal;
}

/** Cloud storage for viewing copies. An implementation must admit the members of a chat only. */
export interface SharedVideoStore {
  /**
   * Stores the MP4 at `formatStoragePath`, and nothing else. Repeating an upload is harmless.
   * `onProgress` receives the uploaded share in 0..1. Rejects with `aborted` after `signal` aborts.
   */
  upload(
    localUri: string,
    chatId: string,
    onProgress: (fraction: number) => void,
    options: UploadOptions,
  ): Promise<{ storagePath: string }>;
  /** Returns a short-lived URL that needs no headers. Rejects with `videoNotFound` or `notMember`. */
  getPlayableUrl(storagePath: string): Promise<string>;
  /**
   * Returns the local URI of a temporary copy. Rejects with `videoNotFound` or `notMember`.
   * The app sets no timeout on this call, so the store must reject when the transfer stalls.
   */
  download(storagePath: string): Promise<string>;
  /** For the sender, or for the last member to leave. Resolves also when the file does not exist. */
  deleteVideo(storagePath: string): Promise<void>;
}
