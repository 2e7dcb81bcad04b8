import { useEffect, useEffectEvent, useState } from 'react';
import { useStore } from 'zustand';

import { useStores } from '@/stores/stores-context';

import { type CandidateQuery, type CandidateResult, findCandidates } from './find-candidates';

interface SearchOutcome extends Partial<CandidateResult> {
  readonly error?: unknown;
}

export interface CandidateSearch extends SearchOutcome {
  readonly isSearching: boolean;
  /** True when the first photo had no candidate and a later one has. */
  readonly hasSkippedPhotos: boolean;
  retrySearch(): void;
}

/** Searches whenever `query` changes by value. Null searches nothing. */
export function useCandidateSearch(
  assetIds: readonly string[],
  query: CandidateQuery | null,
): CandidateSearch {
  const recognizer = useStore(useStores().recognition, (state) => state.recognizer);
  const [attemptIndex, setAttemptIndex] = useState(0);
  const [outcome, setOutcome] = useState<SearchOutcome & { searchKey: string }>();
  const searchKey = JSON.stringify([query, attemptIndex]);
  const runSearch = useEffectEvent(
    (signal: AbortSignal) => query && findCandidates(recognizer, assetIds, query, signal),
  );

  useEffect(() => {
    const controller = new AbortController();
    const finishSearch = (result: SearchOutcome): void => {
      if (!controller.signal.aborted) setOutcome({ ...result, searchKey });
    };
    runSearch(controller.signal)?.then(finishSearch, (error: unknown) => finishSearch({ error }));
    return () => controller.abort();
  }, [searchKey]);

  const isFinished = outcome?.searchKey === searchKey;
  return {
    ...(isFinished && outcome),
    isSearching: query !== null && !isFinished,
    hasSkippedPhotos: isFinished && outcome.photoIndex !== query?.startIndex,
    retrySearch: () => setAttemptIndex(attemptIndex + 1),
  };
}
