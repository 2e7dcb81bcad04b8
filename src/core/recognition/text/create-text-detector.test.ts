import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createNodeContext } from '../../../../dev/harness/create-node-context';
import {
  drawSigns,
  measureAnchorError,
  type Sign,
  type SignPhoto,
} from '../../../../dev/testing/draw-signs';
import type { Size } from '../../geometry/types';
import { createSubjectRecognizer } from '../create-subject-recognizer';
import { CONFIDENCE_THRESHOLD, type DetectionRequest } from '../types';

jest.setTimeout(240_000);

const BANNER_SIZE: Size = { width: 400, height: 100 };
const SQUARE_SIZE: Size = { width: 200, height: 200 };
const directory = mkdtempSync(join(tmpdir(), 'beatlock-signs-'));
let context: Awaited<ReturnType<typeof createNodeContext>>;

beforeAll(async () => {
  context = await createNodeContext();
});
afterEach(() => {
  jest.restoreAllMocks();
  expect(context.rasterizer.getLiveImageCount()).toBe(0);
});
afterAll(() => rmSync(directory, { recursive: true }));

function drawPhoto(signs: readonly Sign[], size = BANNER_SIZE): Promise<SignPhoto> {
  return drawSigns(join(directory, `${randomUUID()}.jpg`), signs, size);
}

async function detectText(
  { file }: SignPhoto,
  subjectText: string | null,
  effort: DetectionRequest['effort'] = 'standard',
) {
  const request = { assetId: file, subjectType: 'text', subjectText, effort } as const;
  return (await createSubjectRecognizer(context).detect(request)).candidates;
}

async function expectAligned(...parameters: Parameters<typeof detectText>): Promise<void> {
  const [photo, query] = parameters;
  const [candidate] = await detectText(...parameters);
  expect(candidate?.confidence).toBeGreaterThanOrEqual(CONFIDENCE_THRESHOLD);
  expect(measureAnchorError(photo, candidate?.anchors)).toBeLessThan(
    query?.length === 1 ? 0.2 : 0.08,
  );
}

describe('the text detector', () => {
  it.each([
    ['CAFE', 'Café'],
    ['cafe\u0301', 'CAFE'],
    ['redbull', 'Red Bull'],
    ['Star Bucks', 'STARBUCKS'],
    ['ben & jerrys', 'Ben & Jerry’s'],
    ['Route 66', 'ROUTE 66'],
    ['Straße', 'Straße'],
  ])('aligns %s on a sign that reads %s', async (query, text) => {
    await expectAligned(await drawPhoto([{ text }]), query);
  });

  it.each(['M', '7'])('aligns the single character %s', async (text) => {
    await expectAligned(await drawPhoto([{ text, fontSize: 56 }]), text, 'thorough');
  });

  it.each([-25, 45, 90, 180, 270])(
    'aligns a sign that is turned by %d degrees',
    async (clockwiseDegrees) => {
      const photo = await drawPhoto(
        [{ text: 'BAKERY', fontSize: 28, clockwiseDegrees }],
        SQUARE_SIZE,
      );
      await expectAligned(photo, 'bakery', 'thorough');
    },
  );

  it('aligns a wordmark that is stacked on two lines by the box around both', async () => {
    const sign = { text: 'BURGER\nKING', fontSize: 30, clockwiseDegrees: -10 };
    await expectAligned(await drawPhoto([sign], SQUARE_SIZE), 'Burger King');
  });

  it('takes the most prominent of several matches', async () => {
    const photo = await drawPhoto([
      { text: 'Sale', fontSize: 48, center: [0.7, 0.5] },
      { text: 'SALE', fontSize: 20, center: [0.15, 0.3] },
    ]);
    await expectAligned(photo, 'sale');
    expect(await detectText(photo, 'sale', 'thorough')).toHaveLength(2);
  });

  it('reads a smaller line in full only when its draft resembles the word', async () => {
    const photo = await drawPhoto(
      [
        { text: 'Hotel', fontSize: 18, center: [0.5, 0.85] },
        { text: 'PARK', fontSize: 52, center: [0.5, 0.2] },
        { text: 'Bus', fontSize: 32, center: [0.5, 0.55] },
      ],
      SQUARE_SIZE,
    );
    const runModel = jest.spyOn(context.modelRuntime, 'runModel');
    await expectAligned(photo, 'hotel');
    const inputHeights = runModel.mock.calls
      .filter(([name]) => name === 'textRecognizer')
      .map(([, { pixels }]) => pixels!.dims[1]);
    expect(inputHeights).toEqual([48, 32, 32, 48]);
  });

  it('finds a small, distant sign', async () => {
    const sign: Sign = { text: 'MUSEUM', fontSize: 13, center: [0.8, 0.4] };
    await expectAligned(await drawPhoto([sign], { width: 2000, height: 250 }), 'museum');
  });

  it.each(['Cafeteria', 'CARE'])('is not confident that %s is CAFE', async (text) => {
    const [candidate] = await detectText(await drawPhoto([{ text }]), 'CAFE', 'thorough');
    expect(candidate?.confidence).toBeLessThan(CONFIDENCE_THRESHOLD);
  });

  it('does not turn an upright ON into NO', async () => {
    expect(await detectText(await drawPhoto([{ text: 'ON' }]), 'NO', 'thorough')).toEqual([]);
  });

  it('suggests words by prominence, and then finds one of them from the cached reading', async () => {
    const photo = await drawPhoto([
      { text: 'Coffee', center: [0.22, 0.5] },
      { text: 'fresh tea', fontSize: 22, center: [0.75, 0.5] },
    ]);
    const suggestions = await detectText(photo, null);
    expect(suggestions.map(({ text }) => text)).toEqual(['COFFEE', 'FRESH', 'TEA']);

    const runModel = jest.spyOn(context.modelRuntime, 'runModel');
    const decodePhoto = jest.spyOn(context.rasterizer, 'decodePhoto');
    await expectAligned(photo, 'coffee');
    expect(runModel).not.toHaveBeenCalled();
    expect(decodePhoto).not.toHaveBeenCalled();
  });

  it('screens out a photo without text with one detector run for all words', async () => {
    const runModel = jest.spyOn(context.modelRuntime, 'runModel');
    const blankPhoto = await drawPhoto([]);
    expect(await detectText(blankPhoto, 'cafe', 'screening')).toEqual([]);
    expect(await detectText(blankPhoto, 'hotel', 'screening')).toEqual([]);
    expect(runModel.mock.calls.map(([name]) => name)).toEqual(['textDetector']);
    await expectAligned(await drawPhoto([{ text: 'Cafe' }]), 'cafe', 'screening');
  });

  it('loads no model for a script that it cannot read', async () => {
    const runModel = jest.spyOn(context.modelRuntime, 'runModel');
    expect(await detectText(await drawPhoto([{ text: 'Кафе' }]), 'Кафе')).toEqual([]);
    expect(runModel).not.toHaveBeenCalled();
  });
});
