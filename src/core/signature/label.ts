import type { Rasterizer, TextRun } from '../scene/rasterizer';
import type { Layer } from '../scene/types';

// White on this fill has a contrast of at least 7:1 over any photo.
const FILL_COLOR = '#000000A8';
const TEXT_COLOR = '#FFFFFF';
// Multiples of the font size.
const PADDING_X = 0.9;
const PADDING_Y = 0.4;
const LINE_HEIGHT = 1.36;
const BASELINE_OFFSET = 1.04;
const MAX_CORNER_RADIUS = 1.1;

export interface LabelLine {
  readonly runs: readonly TextRun[];
  readonly fontScale: number;
}

export interface LabelFrame {
  readonly centerX: number;
  /** Position of the label's `edge`. */
  readonly y: number;
  readonly edge: 'top' | 'bottom';
  readonly maxWidth: number;
  readonly fontSize: number;
}

/** Returns the width of a run at a font size of 1. */
export type RunMeasurer = (run: TextRun) => number;

/** Text is drawn without kerning, so the widths of the characters in `sampleRuns` measure any run of them. */
export async function createRunMeasurer(
  rasterizer: Pick<Rasterizer, 'measureText'>,
  sampleRuns: readonly TextRun[],
): Promise<RunMeasurer> {
  const glyphs = sampleRuns.flatMap(({ text, fontWeight }) =>
    [...new Set(text)].map((character) => ({ text: character, fontWeight })),
  );
  const widths = glyphs.length > 0 ? await rasterizer.measureText(glyphs) : [];
  const widthsByGlyph = new Map(
    glyphs.map(({ text, fontWeight }, index) => [fontWeight + text, widths[index]]),
  );
  return ({ text, fontWeight }) =>
    [...text].reduce((sum, character) => sum + (widthsByGlyph.get(fontWeight + character) ?? 0), 0);
}

/** Lays out centred lines on a rounded fill. A line that exceeds `maxWidth` gets a smaller font. */
export function layoutLabel(
  lines: readonly LabelLine[],
  frame: LabelFrame,
  measureRun: RunMeasurer,
): Layer[] {
  if (lines.length === 0) return [];
  const [paddingX, paddingY] = [PADDING_X * frame.fontSize, PADDING_Y * frame.fontSize];
  const sizedLines = lines.map(({ runs, fontScale }) => {
    const unitWidth = runs.reduce((sum, run) => sum + measureRun(run), 0);
    const fontSize = Math.min(
      frame.fontSize * fontScale,
      (frame.maxWidth - 2 * paddingX) / unitWidth,
    );
    return { runs, fontSize, width: unitWidth * fontSize };
  });
  const width = Math.max(...sizedLines.map((line) => line.width)) + 2 * paddingX;
  const height = sizedLines.reduce(
    (sum, { fontSize }) => sum + LINE_HEIGHT * fontSize,
    2 * paddingY,
  );
  const rect = {
    x: frame.centerX - width / 2,
    y: frame.edge === 'top' ? frame.y : frame.y - height,
    width,
    height,
  };
  const cornerRadius = Math.min(height / 2, MAX_CORNER_RADIUS * frame.fontSize);
  const layers: Layer[] = [{ type: 'fill', color: FILL_COLOR, rect, cornerRadius }];
  let lineTop = rect.y + paddingY;
  for (const { runs, fontSize, width: lineWidth } of sizedLines) {
    let x = frame.centerX - lineWidth / 2;
    for (const run of runs) {
      layers.push({
        type: 'text',
        ...run,
        x,
        y: lineTop + BASELINE_OFFSET * fontSize,
        fontSize,
        color: TEXT_COLOR,
      });
      x += measureRun(run) * fontSize;
    }
    lineTop += LINE_HEIGHT * fontSize;
  }
  return layers;
}
