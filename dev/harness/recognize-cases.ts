import pLimit from 'p-limit';

import type { Point } from '@/core/geometry/types';
import type { ProjectPhoto, SubjectRef } from '@/core/project/schema';
import { createSubjectRef, findCandidateAt } from '@/core/recognition/subject-ref';
import type { DetectionRequest, SubjectRecognizer } from '@/core/recognition/types';
import { createProjectStore } from '@/stores/project-store';
import { createRecognitionStore } from '@/stores/recognition-store';

import { createMemoryKeyValueStore } from '../testing/memory-key-value-store';
import { waitForRecognition } from './wait-for-recognition';

export interface SubjectCase {
  readonly type: DetectionRequest['subjectType'];
  readonly assetIds: readonly string[];
  /** The user's tap on the first photo, in 0..1. */
  readonly subjectPoint?: Point;
  readonly subjectText?: string;
}

export type SubjectResult = Pick<ProjectPhoto, 'alignStatus' | 'anchors'>;

/** Without a tap, the queue takes the most prominent candidate of the first photo. */
export async function chooseSubject(
  recognizer: SubjectRecognizer,
  { type, assetIds: [assetId], subjectPoint }: SubjectCase,
): Promise<SubjectRef | null> {
  if (!subjectPoint || assetId === undefined || type === 'text') return null;
  for (const effort of ['standard', 'thorough'] as const) {
    const request = { assetId, subjectType: type, subjectText: null, effort };
    const candidate = findCandidateAt(await recognizer.detect(request), subjectPoint);
    if (candidate) return createSubjectRef(assetId, candidate);
  }
  return null;
}

/** Runs each case as a project in the app's project store and recognition store. */
export async function recognizeCases(
  subjectRecognizer: SubjectRecognizer,
  cases: readonly SubjectCase[],
): Promise<SubjectResult[][]> {
  const services = {
    subjectRecognizer,
    photoLibrary: {},
    keyValueStore: createMemoryKeyValueStore(),
    createId: () => crypto.randomUUID(),
  };
  const projects = createProjectStore(services, () => 'pro');
  const recognition = createRecognitionStore(services, projects);

  async function recognizeCase(subjectCase: SubjectCase): Promise<SubjectResult[]> {
    const { type, assetIds, subjectText = null } = subjectCase;
    const subjectRef = await chooseSubject(subjectRecognizer, subjectCase);
    const project = await projects.getState().createProject(
      { subjectType: type, subjectText, subjectRef },
      // Recognition replaces the size with that of the decoded photo.
      assetIds.map((assetId) => ({ assetId, width: 1, height: 1, takenAt: null, placeName: null })),
    );
    if (project === 'photoLimit') throw new RangeError(`too many files: ${assetIds.length}`);
    const { photos } = await waitForRecognition({ projects, recognition }, project.id);
    await projects.getState().deleteProject(project.id);
    // A project holds a photo once, even when the case lists it twice.
    const results = new Map(
      photos.map(({ assetId, alignStatus, anchors }) => [assetId, { alignStatus, anchors }]),
    );
    return assetIds.map((assetId) => results.get(assetId)!);
  }

  // Cases on one photo run in sequence, so that the later ones find its detection in the cache.
  const lastRuns = new Map<string | undefined, Promise<unknown>>();
  const runLimited = pLimit(2 * subjectRecognizer.concurrency);
  return Promise.all(
    cases.map((subjectCase) => {
      const previousRun = lastRuns.get(subjectCase.assetIds[0]) ?? Promise.resolve();
      const run = previousRun.then(() => runLimited(recognizeCase, subjectCase));
      lastRuns.set(subjectCase.assetIds[0], run);
      return run;
    }),
  );
}
