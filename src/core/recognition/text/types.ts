import type { CropRegion } from '../crop';

/** The CTC blank. */
export const BLANK = '';
/** Any space, punctuation mark or symbol. */
export const SEPARATOR = ' ';

/** Probabilities at one CTC time step, by folded character. Improbable characters are absent. */
export type Step = Readonly<Record<string, number>>;

/** The steps divide `region` into equal parts along its width. */
export interface Line {
  readonly region: CropRegion;
  readonly steps: readonly Step[];
  /** A draft has a low resolution. It shows what the line resembles, but gives no result. */
  readonly isDraft?: boolean;
}

/** A character and the inclusive range of steps that emit it. */
export interface Token {
  readonly character: string;
  readonly startStep: number;
  readonly endStep: number;
  readonly probability: number;
}

export interface Word {
  readonly region: CropRegion;
  readonly text: string;
  readonly confidence: number;
}

/** One run of the detector. */
export interface SearchPass {
  readonly area: CropRegion;
  /** Detector pixels for each image pixel. */
  readonly scale: number;
  /** Multiplies the input around mid-grey, by at most 2.55. */
  readonly contrast: number;
}
