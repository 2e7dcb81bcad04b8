import { useState } from 'react';

import type { SearchMatch } from '@/core/search/search-library-by-subject';

export interface MatchSelection {
  readonly selectedMatches: ReadonlySet<SearchMatch>;
  readonly isAtLimit: boolean;
  isSelected(match: SearchMatch): boolean;
  /** Selects `matches` in order, as far as the limit allows. */
  selectMatches(matches: readonly SearchMatch[]): void;
  deselectMatches(matches: readonly SearchMatch[]): void;
}

export function useMatchSelection(maxCount: number, onLimitExceeded: () => void): MatchSelection {
  const [selectedMatches, setSelectedMatches] = useState<ReadonlySet<SearchMatch>>(new Set());
  return {
    selectedMatches,
    isAtLimit: selectedMatches.size >= maxCount,
    isSelected: (match) => selectedMatches.has(match),
    selectMatches(matches) {
      const requestedMatches = [...new Set([...selectedMatches, ...matches])];
      if (requestedMatches.length > maxCount) onLimitExceeded();
      setSelectedMatches(new Set(requestedMatches.slice(0, maxCount)));
    },
    deselectMatches(matches) {
      const remainingMatches = new Set(selectedMatches);
      for (const match of matches) remainingMatches.delete(match);
      setSelectedMatches(remainingMatches);
    },
  };
}
