/** Consecutive mono samples in -1..1. */
export interface PcmBuffer {
  readonly samples: Float32Array;
  readonly sampleRate: number;
}

export interface MicrophoneListener {
  onBuffer(buffer: PcmBuffer): void;
  /** The system stopped the capture, for example because the device was unplugged. */
  onInterruption(): void;
}

export interface MicrophoneStream {
  /** Releases the device. The listener is not called afterwards. */
  close(): void;
}

export interface Microphone {
  /** Whether `openStream` would show the system's permission prompt. */
  needsPermissionPrompt(): Promise<boolean>;
  /** Rejects with `permissionDenied`, `microphoneMissing` or `microphoneBusy`. */
  openStream(listener: MicrophoneListener): Promise<MicrophoneStream>;
  /** Null in browsers, whose settings a page cannot open. */
  readonly openSettings: (() => Promise<void>) | null;
}

export interface TempoEstimate {
  /** In `LISTEN_BPM_RANGE`, not rounded. */
  readonly bpm: number;
  /** In 0..1. */
  readonly confidence: number;
  /** Time from the last beat to the end of the audio. */
  readonly beatPhaseMs: number;
}
