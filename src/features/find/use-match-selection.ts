import { useState } from 'react';

import type { SearchMatch } from '@/core/search/search-library-by-subject';

export interface MatchSelection {
  readonly isAtLimit: boolean;
  isSelected(match: SearchMatch): boolean;
  /** Selects `matches` in order, as far as the limit allows. */
  selectMatches(matches: readonly SearchMatch[]): void;
  deselectMatches(matches: readonly SearchMatch[]): void;
}

export function useMatchSelection(maxCount: number, onLimitExceeded: () => void): MatchSelection {
  const [selectedIds, setSelectedIds] = useState<ReadonlySet<string>>(new Set());
  return {
    isAtLimit: selectedIds.size >= maxCount,
    isSelected: ({ asset }) => selectedIds.has(asset.id),
    selectMatches(matches) {
      const requestedIds = [...new Set([...selectedIds, ...matches.map(({ asset }) => asset.id)])];
      if (requestedIds.length > maxCount) onLimitExceeded();
      setSelectedIds(new Set(requestedIds.slice(0, maxCount)));
    },
    deselectMatches(matches) {
      const remainingIds = new Set(selectedIds);
      for (const { asset } of matches) remainingIds.delete(asset.id);
      setSelectedIds(remainingIds);
    },
  };
}
