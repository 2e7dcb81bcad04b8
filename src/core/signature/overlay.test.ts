import fc from 'fast-check';

import { buildProject } from '../../../dev/testing/project-builders';
import { ASPECTS } from '../project/schema';
import { getOutputSize } from '../scene/output-size';
import { getCoveredAreas } from '../scene/safe-area';
import { CAPTION_CHARACTERS, formatCaption } from './caption-text';
import { createOverlay } from './overlay';
import { getSignatureLines } from './signature-text';

const getTexts = (project) =>
  getSignatureLines(project, project.photos).map(({ runs }) =>
    runs.map(({ text }) => text).join(''),
  );
const areOverlapping = (a, b) =>
  a.x + 0.01 < b.x + b.width &&
  b.x + 0.01 < a.x + a.width &&
  a.y < b.y + b.height &&
  b.y < a.y + a.height;

test('app details name the photo count, the cycles and the timing', () => {
  expect(getTexts(buildProject(8, { repeatCount: 1 }))).toEqual([
    'Beatlock · 8 photos · 1 cycle · 250 ms',
  ]);
});

test('a photo story has the earliest and latest dates and the three most frequent places', () => {
  const photos = [
    'Oslo',
    'São Paulo',
    null,
    'Zürich',
    'Kraków',
    'Kraków',
    'Zürich',
    'São Paulo',
  ].map((placeName) => ({ placeName }));
  const project = buildProject(
    [{ takenAt: '2024-01-01T00:30:00' }, { takenAt: '2022-12-31T23:30:00' }, ...photos],
    { signatureKind: 'photoStory' },
  );
  expect(getTexts(project)).toEqual([
    'São Paulo · Zürich · Kraków',
    'Beatlock · 31 Dec 2022 – 1 Jan 2024',
  ]);
});

test('a photo story without metadata falls back to app details', () => {
  expect(getTexts(buildProject(8, { signatureKind: 'photoStory' }))).toEqual([
    'Beatlock · 8 photos · 5 cycles · 250 ms',
  ]);
});

test.each(ASPECTS)(
  'long place names and a caption fit at %s, clear of the controls',
  async (aspect) => {
    const photos = [
      'Llanfairpwllgwyngyll',
      'Santa Cruz de la Sierra',
      'Saint-Rémy-lès-Chevreuse',
    ].map((placeName) => ({ placeName, takenAt: '2024-05-31T10:00:00' }));
    const project = buildProject(photos, {
      aspect,
      signatureKind: 'photoStory',
      captionKind: 'age',
      captionStartDate: '2012-06-01',
    });
    const size = getOutputSize(aspect, 1080);
    const overlay = await createOverlay(
      { measureText: async (runs) => runs.map(() => 0.6) },
      project,
      project.photos,
      size,
    );
    const layers = overlay(project.photos[0]);
    const [signature, caption] = layers
      .filter(({ type }) => type === 'fill')
      .map(({ rect }) => rect);
    expect(layers.at(-1).text).toBe('11 years, 11 months');
    expect(layers[1].x + layers[1].text.length * 0.6 * layers[1].fontSize).toBeLessThan(
      signature.x + signature.width,
    );
    expect(
      [caption, ...getCoveredAreas(size)].filter((area) => areOverlapping(area, signature)),
    ).toEqual([]);
    expect(getCoveredAreas(size).filter((area) => areOverlapping(area, caption))).toEqual([]);
  },
);

test.each([
  ['date', '2024-03-31T23:30:00', '31 Mar 2024'],
  ['dayCount', '2024-01-31T00:30:00', 'Day 1'],
  ['dayCount', '2025-01-31T00:00:00', 'Day 367'],
  ['age', '2024-02-01T08:00:00', '1 day'],
  ['age', '2024-03-01T08:00:00', '4 weeks'],
  ['age', '2025-01-30T08:00:00', '11 months'],
  ['age', '2025-01-31T08:00:00', '1 year'],
  ['age', '2028-02-28T08:00:00', '4 years'],
  ['age', '2028-02-29T08:00:00', '4 years, 1 month'],
  ['age', '2024-01-29T08:00:00', '2 days to go'],
])('the %s caption of %s is %j', (kind, takenAt, expected) => {
  expect(formatCaption(kind, takenAt, '2024-01-31')).toBe(expected);
});

test('every caption consists of measured characters', () => {
  const dateArbitrary = fc
    .integer({ min: -20_000, max: 30_000 })
    .map((day) => new Date(day * 864e5).toISOString());
  fc.assert(
    fc.property(
      fc.constantFrom('date', 'age', 'dayCount'),
      dateArbitrary,
      dateArbitrary,
      (...parameters) => {
        expect(
          [...formatCaption(...parameters)].filter(
            (character) => !CAPTION_CHARACTERS.includes(character),
          ),
        ).toEqual([]);
      },
    ),
    { seed: 1 },
  );
});
