import { createProject } from '@/core/project/create-project';
import type { SubjectRecognizer } from '@/core/recognition/types';
import { createMatchCollector } from '@/core/search/match-collector';
import { searchLibraryBySubject, type SearchMatch } from '@/core/search/search-library-by-subject';

import { chooseSubject, type SubjectCase } from './recognize-cases';

/** Runs Find more on `libraryAssetIds` for a project that has only the photos of `subjectCase`. */
export async function searchFromExample(
  recognizer: SubjectRecognizer,
  subjectCase: SubjectCase,
  libraryAssetIds: readonly string[],
): Promise<SearchMatch[]> {
  const { type, assetIds, subjectText = null } = subjectCase;
  const subjectRef = await chooseSubject(recognizer, subjectCase);
  const project = createProject({ subjectText, subjectRef }, [], () => crypto.randomUUID());
  const assets = libraryAssetIds
    .filter((id) => !assetIds.includes(id))
    .map((id) => ({ id, captureTimeMs: null }));
  const collectMatch = createMatchCollector();
  let matches: SearchMatch[] = [];
  await searchLibraryBySubject(recognizer, { ...project, subjectType: type }, assets, {
    signal: new AbortController().signal,
    onOutcome(outcome) {
      if (typeof outcome !== 'string') matches = collectMatch(outcome);
    },
  });
  return matches;
}
