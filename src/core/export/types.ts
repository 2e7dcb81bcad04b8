import type { Size } from '../geometry/types';
import type { SignatureKind } from '../project/schema';
import type { Scene } from '../scene/types';

export const RESOLUTIONS = [720, 1080, 2160] as const;
export const FRAME_RATES = [24, 30, 60] as const;
/** A file's average bitrate may exceed the requested one by this factor. */
export const MAX_BITRATE_RATIO = 1.25;

/** What the user chooses. `resolution` is the short side in pixels. */
export interface ExportSettings {
  readonly resolution: (typeof RESOLUTIONS)[number];
  readonly fps: (typeof FRAME_RATES)[number];
  readonly bitrateMbps: number;
  readonly signatureKind: SignatureKind;
}

export interface EncoderSettings extends Size {
  readonly fps: number;
  /** Ceiling for the file's average bitrate. */
  readonly bitrateMbps: number;
}

export interface ExportPlan {
  /** Each distinct still once, in order of first use. */
  readonly scenes: readonly Scene[];
  readonly slots: readonly { readonly sceneIndex: number; readonly frameCount: number }[];
  readonly settings: EncoderSettings;
}

export interface WriteVideoOptions {
  /** Name of the output in the VideoFileStore. */
  readonly fileName: string;
  readonly signal: AbortSignal;
  /** Receives the finished share of the work in 0..1. */
  onProgress(fraction: number): void;
}

export interface VideoWriter {
  /** Loads what an export would fetch from the network. Never rejects. */
  prepare?(): Promise<void>;
  canEncode(settings: EncoderSettings): Promise<boolean>;
  /** Draws and encodes only. The caller deletes the file after a rejection. */
  writeVideo(plan: ExportPlan, options: WriteVideoOptions): Promise<void>;
}

/** Exported videos in the app's own storage, and the ways to hand a video to the system. */
export interface VideoFileStore {
  /** `photos` saves to the photo library; `download` uses the browser's downloads. */
  readonly saveTarget: 'photos' | 'download';
  readonly canShare: boolean;
  getFreeByteCount(): Promise<number>;
  listFiles(): Promise<{ fileName: string; byteCount: number }[]>;
  /** Returns a local URI that a player can open, or null when the file does not exist. */
  getUri(fileName: string): Promise<string | null>;
  /** Resolves also when the file does not exist. */
  deleteFile(fileName: string): Promise<void>;
  /** `localUri` may come from `getUri` or from a chat download. `title` is the user's text. */
  saveVideo(localUri: string, title: string): Promise<void>;
  shareVideo(localUri: string, title: string): Promise<void>;
}
