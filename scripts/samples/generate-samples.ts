// Writes dev/samples/photos and its manifest. docs/photos.md lists the packages that it needs.
import { writeFileSync } from 'node:fs';

import { addDays } from 'date-fns/addDays';
import sharp from 'sharp';

import { normalizePoint } from '@/core/geometry/point';
import type { Point } from '@/core/geometry/types';
import { type Coordinates, formatLocalTime } from '@/core/photo/metadata';

import type { SampleAlbumId, SamplePhoto } from '../../dev/samples/sample-manifest';
import { type Cutout, loadCutouts } from './cutouts';
import { drawLandscape } from './landscapes';
import { drawStorefront } from './storefronts';
import { createRandom, getCyclic, placeShape, type Random } from './svg';

type Kind = SamplePhoto['kind'];

const OUTPUT_DIRECTORY = 'dev/samples';
const REGULAR_PHOTO_COUNT = 10;
const CREDITS = [
  'Eileen Collins: NASA, public domain (astronaut.png in python3-skimage)',
  'Chelsea the cat: Stefan van der Walt, CC0 (chelsea.png in python3-skimage)',
  'Grace Hopper: United States Navy, public domain (grace_hopper.jpg in python-matplotlib-data)',
];
const ALBUMS: readonly { id: SampleAlbumId; photoCount: number; specialKinds: Kind[] }[] = [
  {
    id: 'person',
    photoCount: 24,
    specialKinds: ['twoCandidates', 'needsReview', 'sideways', 'noSubject'],
  },
  { id: 'pet', photoCount: 12, specialKinds: ['twoCandidates', 'noSubject'] },
  { id: 'sign', photoCount: 12, specialKinds: ['needsReview', 'sideways'] },
];
const SIZES: readonly Point[] = [
  [1200, 1600],
  [1080, 1620],
  [1200, 1600],
  [990, 1760],
  [1440, 1440],
  [1200, 1600],
  [1080, 1620],
  [1600, 1280],
];
const LOCATIONS: readonly Point[] = [
  [47.26, 11.39],
  [38.72, -9.14],
  [35.69, 139.69],
  [32.22, -110.97],
  [64.14, -21.9],
  [38.62, 34.71],
  [29.76, -95.36],
  [-33.87, 151.21],
  [49.25, -123.12],
  [48.85, 2.35],
];
const SWEATER_COLORS = ['#f0564a', '#ffb627', '#19b3a6', '#6155f5', '#ff6fa5', '#2f74e0'];

/**
 * The person's regular photos are both the ten oldest and the ten newest of all, so that Select all
 * and the top of Recents each give one subject.
 */
function getTakenAt(albumId: SampleAlbumId, index: number): string {
  const firstSlot = { person: index < 14 ? 0 : 24, sign: 14, pet: 26 }[albumId];
  const firstDate = new Date(2022, 2, 5, 9 + (index % 9), (index * 17) % 60);
  return formatLocalTime(addDays(firstDate, (firstSlot + index) * 29).getTime());
}

function createExif(takenAt: string, { latitude, longitude }: Coordinates): sharp.Exif {
  const formatDegrees = (degrees: number): string =>
    `${Math.round(Math.abs(degrees) * 100)}/100 0/1 0/1`;
  return {
    IFD2: { DateTimeOriginal: takenAt.replaceAll('-', ':').replace('T', ' ') },
    IFD3: {
      GPSLatitudeRef: latitude < 0 ? 'S' : 'N',
      GPSLatitude: formatDegrees(latitude),
      GPSLongitudeRef: longitude < 0 ? 'W' : 'E',
      GPSLongitude: formatDegrees(longitude),
    },
  };
}

async function drawScene(
  cutouts: Awaited<ReturnType<typeof loadCutouts>>,
  { albumId, index, kind }: { albumId: SampleAlbumId; index: number; kind: Kind },
  random: Random,
): Promise<Cutout> {
  if (albumId === 'sign') {
    const text = kind === 'needsReview' ? 'Cafeteria' : getCyclic(['Cafe', 'Cafe', 'CAFE'], index);
    return drawStorefront(index, text, random);
  }
  const createSubject = (colorIndex: number): Cutout =>
    albumId === 'pet'
      ? cutouts.createCat(getCyclic(SWEATER_COLORS, colorIndex))
      : cutouts.astronaut;
  const { svg, anchorDistance } = createSubject(index);
  // A second copy of the subject ties with the first, so recognition cannot choose.
  const copy = placeShape(createSubject(index + 1).svg, -600, 130, 0.85);
  const stranger = albumId === 'pet' ? copy : placeShape(cutouts.admiral.svg, -620, 340);
  const companion = { twoCandidates: stranger, needsReview: copy }[kind as string] ?? '';
  const subjects = kind === 'noSubject' ? '' : companion + svg;
  const landscapeIndex = albumId === 'pet' ? (index * 3 + 5) % 10 : index;
  return { svg: drawLandscape(landscapeIndex, subjects, random), anchorDistance };
}

/** Frames `scene` as a hand-held camera would: off centre, tilted and at a varying distance. */
async function writePhoto(
  scene: Cutout,
  { albumId, index, kind }: { albumId: SampleAlbumId; index: number; kind: Kind },
  random: Random,
): Promise<SamplePhoto> {
  const isGroup = albumId !== 'sign' && (kind === 'twoCandidates' || kind === 'needsReview');
  const [width, height] = isGroup || kind === 'sideways' ? [1600, 1200] : getCyclic(SIZES, index);
  const scale = isGroup ? 0.9 : Math.sqrt(height / 1600) * random(0.82, 1.12);
  const degrees = (kind === 'sideways' ? -90 : 0) + random(1, 7) * (index % 2 ? -1 : 1);
  const [x, y] = [width * (isGroup ? 0.66 : random(0.42, 0.58)), height * random(0.37, 0.46)];
  const getAnchor = (direction: number): Point => {
    const [radius, angle] = [
      (direction * scale * scene.anchorDistance) / 2,
      (degrees * Math.PI) / 180,
    ];
    const point = normalizePoint([x + radius * Math.cos(angle), y + radius * Math.sin(angle)], {
      width,
      height,
    });
    return [Number(point[0].toFixed(4)), Number(point[1].toFixed(4))];
  };
  const [latitude, longitude] = getCyclic(LOCATIONS, index);
  const [takenAt, gps] = [getTakenAt(albumId, index), { latitude, longitude }];
  const id = `${albumId}-${String(index + 1).padStart(2, '0')}`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${placeShape(scene.svg, x, y, scale, degrees)}</svg>`;
  await sharp(Buffer.from(svg), { unlimited: true })
    .withExif(createExif(takenAt, gps))
    .jpeg({ quality: 79, mozjpeg: true, progressive: false, optimiseScans: false })
    .toFile(`${OUTPUT_DIRECTORY}/photos/${id}.jpg`);
  const anchors = kind === 'noSubject' ? null : ([getAnchor(-1), getAnchor(1)] as const);
  return { id, albumId, kind, width, height, takenAt, gps, anchors };
}

async function generateSamples(sourceDirectory: string | undefined): Promise<void> {
  if (!sourceDirectory) throw new Error('usage: generate-samples.ts SOURCE_DIRECTORY');
  const cutouts = await loadCutouts(sourceDirectory);
  const photos: SamplePhoto[] = [];
  for (const { id: albumId, photoCount, specialKinds } of ALBUMS) {
    for (let index = 0; index < photoCount; index++) {
      const request = {
        albumId,
        index,
        kind: specialKinds[index - REGULAR_PHOTO_COUNT] ?? 'regular',
      };
      const random = createRandom(photos.length + 1);
      photos.push(await writePhoto(await drawScene(cutouts, request, random), request, random));
    }
  }
  writeFileSync(`${OUTPUT_DIRECTORY}/manifest.json`, JSON.stringify({ credits: CREDITS, photos }));
}

void generateSamples(process.argv[2]);
