// Usage: tsx scripts/pet-accuracy/measure-ranking.ts PET_DIRECTORY OTHER_DIRECTORY...
// Prints the Find more figures of docs/pet-model.md. Pet files are named <breed>_<number>.jpg.
import { basename } from 'node:path';

import { createSubjectRecognizer } from '@/core/recognition/create-subject-recognizer';
import { matchPet } from '@/core/recognition/pet/match-pet';
import type { Candidate, SubjectRecognizer } from '@/core/recognition/types';

import { createNodeContext } from '../../dev/harness/create-node-context';
import { readManifest } from './labelled-photos';

const TOP_RESULT_COUNT = 5;

interface ScreenedPhoto {
  readonly breed: string;
  readonly candidates: readonly Candidate[];
}

const formatRate = (flags: readonly boolean[]) =>
  `${((100 * flags.filter(Boolean).length) / flags.length).toFixed(1)}%`;

async function screenPhotos(recognizer: SubjectRecognizer, directory: string) {
  const photos: ScreenedPhoto[] = [];
  for (const { file } of readManifest(directory)) {
    const { candidates } = await recognizer.detect({
      assetId: file,
      subjectType: 'pet',
      subjectText: null,
      effort: 'screening',
    });
    photos.push({ breed: basename(file).replace(/_\d+\.\w+$/, ''), candidates });
  }
  const rate = formatRate(photos.map(({ candidates }) => candidates.length > 0));
  console.log(`${directory}: a pet in ${rate} of ${photos.length} photos`);
  return photos;
}

async function measureRanking([petDirectory, ...otherDirectories]: string[]): Promise<void> {
  if (!petDirectory) throw new Error('PET_DIRECTORY is required');
  const recognizer = createSubjectRecognizer(await createNodeContext());
  const pets = await screenPhotos(recognizer, petDirectory);
  // One row for each example photo: whether each other photo, best first, shows the same breed.
  const rankings = pets
    .filter(({ candidates }) => candidates.length > 0)
    .map((example) =>
      pets
        .filter((photo) => photo !== example)
        .map(({ breed, candidates }) => ({
          isSameBreed: breed === example.breed,
          confidence: matchPet(candidates, example.candidates.slice(0, 1))?.confidence ?? 0,
        }))
        .sort((first, second) => second.confidence - first.confidence)
        .map(({ isSameBreed }) => isSameBreed),
    );
  for (const resultCount of [1, TOP_RESULT_COUNT, pets.length - 1]) {
    const rate = formatRate(rankings.flatMap((ranking) => ranking.slice(0, resultCount)));
    console.log(`Same breed in the first ${resultCount} results: ${rate}`);
  }
  for (const directory of otherDirectories) await screenPhotos(recognizer, directory);
}

void measureRanking(process.argv.slice(2));
