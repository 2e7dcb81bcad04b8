export default function stopBackend(): Promise<void> {
  return globalThis.stopTestBackend();
}
