const TIME_SLICE_MS = 8;

/** Returns a function that a long loop awaits, so that touches are handled every `TIME_SLICE_MS`. */
export function createTimeSlicer(): () => Promise<void> {
  let sliceStartMs = Date.now();
  return async () => {
    if (Date.now() - sliceStartMs < TIME_SLICE_MS) return;
    await new Promise((resolve) => setTimeout(resolve, 0));
    sliceStartMs = Date.now();
  };
}
