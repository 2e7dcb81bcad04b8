// Usage: tsx scripts/pet-accuracy/measure-scenarios.ts --pets DIRECTORY --people DIRECTORY
// Prints the scenario table of docs/pet-model.md. Each directory has a manifest.json.
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { getMidpoint } from '@/core/geometry/point';
import { getMedian } from '@/core/math';
import { createSubjectRecognizer } from '@/core/recognition/create-subject-recognizer';
import type { SubjectRecognizer } from '@/core/recognition/types';

import { createNodeContext } from '../../dev/harness/create-node-context';
import { recognizeCases } from '../../dev/harness/recognize-cases';
import {
  createPhotoComposer,
  getEyeError,
  hasOrderedEyes,
  type LabelledPhoto,
  readManifest,
} from './labelled-photos';

const MAX_EYE_ERROR = 0.25;

interface Trial {
  readonly photo: LabelledPhoto;
  /** The project's first photo, in which the user taps the labelled animal. */
  readonly reference?: LabelledPhoto;
  readonly isSubjectAbsent?: boolean;
}

async function runTrial(recognizer: SubjectRecognizer, trial: Trial) {
  const { photo, reference, isSubjectAbsent } = trial;
  const startUsage = process.cpuUsage();
  const results = await recognizeCases(recognizer, [
    {
      type: 'pet',
      assetIds: reference ? [reference.file, photo.file] : [photo.file],
      subjectPoint: reference && getMidpoint(...reference.anchors),
    },
  ]);
  const { alignStatus, anchors } = results.flat().at(-1)!;
  const isCorrect = !isSubjectAbsent && !!anchors && getEyeError(photo, anchors) <= MAX_EYE_ERROR;
  return {
    outcome: alignStatus === 'auto' ? (isCorrect ? 'correctAuto' : 'wrongAuto') : alignStatus,
    cpuMs: process.cpuUsage(startUsage).user / 1000,
  };
}

function createScenarios(
  pets: readonly LabelledPhoto[],
  people: readonly LabelledPhoto[],
  outputDirectory: string,
): Record<string, (() => Promise<Trial>)[]> {
  const { joinPhotos, rotatePhoto, shrinkPhoto, varyPhoto } = createPhotoComposer(outputDirectory);
  const getOtherPet = (index: number) =>
    pets[(index + 1 + ((index * 37) % (pets.length - 1))) % pets.length]!;
  return {
    portrait: people.map((photo) => async () => ({ photo, isSubjectAbsent: true })),
    onePet: pets.map((photo) => async () => ({ photo })),
    twoPets: pets.map((photo, index) => async () => ({
      photo: await joinPhotos(photo, getOtherPet(index)),
      reference: await varyPhoto(photo),
    })),
    petAndPerson: pets.map((photo, index) => async () => ({
      photo: await joinPhotos(photo, people[(index * 37) % people.length]!),
    })),
    rotated: pets.map((photo, index) => async () => ({
      photo: await rotatePhoto(photo, 90 * (1 + (index % 3))),
    })),
    distant: pets.map((photo) => async () => ({ photo: await shrinkPhoto(photo) })),
  };
}

async function measureScenarios(outputDirectory: string): Promise<void> {
  const { values } = parseArgs({
    options: {
      pets: { type: 'string' },
      people: { type: 'string' },
      scenario: { type: 'string', multiple: true },
    },
  });
  if (!values.pets || !values.people) throw new Error('--pets and --people are required');
  const recognizer = createSubjectRecognizer(await createNodeContext());
  const pets = readManifest(values.pets).filter(hasOrderedEyes);
  const scenarios = createScenarios(pets, readManifest(values.people), outputDirectory);
  for (const [name, trialFactories] of Object.entries(scenarios)) {
    if (values.scenario?.includes(name) === false) continue;
    const results: Awaited<ReturnType<typeof runTrial>>[] = [];
    for (const createTrial of trialFactories) {
      results.push(await runTrial(recognizer, await createTrial()));
    }
    const rates = ['correctAuto', 'wrongAuto', 'needsReview', 'failed'].map((outcome) => {
      const count = results.filter((result) => result.outcome === outcome).length;
      return `${outcome} ${((100 * count) / results.length).toFixed(1)}%`;
    });
    const cpuMs = Math.round(getMedian(results.map((result) => result.cpuMs)));
    console.log(`${name} (${results.length}): ${rates.join(', ')}, median ${cpuMs} ms of CPU`);
  }
}

const temporaryDirectory = mkdtempSync(join(tmpdir(), 'beatlock-pets-'));
void measureScenarios(temporaryDirectory).finally(() =>
  rmSync(temporaryDirectory, { recursive: true }),
);
