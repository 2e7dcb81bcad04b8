import { createFaceReranker } from '../recognition/person/face-reranker';
import type { SearchMatch } from './search-library-by-subject';

/**
 * The returned function adds a match of one search and returns all of them, in order. Among people,
 * a later match can confirm an earlier one or cast doubt on it.
 */
export function createMatchCollector(): (match: SearchMatch) => SearchMatch[] {
  const matches: SearchMatch[] = [];
  const addFace = createFaceReranker();
  return (addedMatch) => {
    matches.push(addedMatch);
    const certainties = addedMatch.face && addFace(addedMatch.face);
    return matches.map((match, index) =>
      certainties?.[index] === false ? { ...match, isCertain: false } : match,
    );
  };
}
