/** Calls `onFrame` with the time since its previous call. Returns the function that stops the loop. */
export function startAnimationLoop(onFrame: (elapsedMs: number) => void): () => void {
  let previousTimeMs = performance.now();
  let frameId = requestAnimationFrame(runFrame);
  function runFrame(): void {
    const timeMs = performance.now();
    frameId = requestAnimationFrame(runFrame);
    onFrame(timeMs - previousTimeMs);
    previousTimeMs = timeMs;
  }
  return () => cancelAnimationFrame(frameId);
}
