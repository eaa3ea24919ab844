import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, useEffectEvent, useState } from 'react';

import { formatInteger } from '@/domain/format/formatQuantity';
import type { CellAddress } from '@/domain/sheets/types';
import { useSearchCellsQuery } from '@/store/sheets/sheetsApi';

/** A search scans every cell, so it waits for a pause in typing. */
const DEBOUNCE_DELAY_MS = 250;

export type Find = {
  /** Null while the find bar is closed. */
  text: string | null;
  matches: readonly CellAddress[] | undefined;
  statusText: string;
  setText(text: string | null): void;
  /** Selects the next or the previous match, and wraps at both ends. */
  stepMatch(direction: 1 | -1): void;
};

export function useFind(sheetId: string, onSelect: (address: CellAddress) => void): Find {
  const [text, setText] = useState<string | null>(null);
  const [{ query, matchIndex }, setSearch] = useState({ query: '', matchIndex: 0 });
  const typedQuery = text?.trim() ?? '';

  useEffect(() => {
    if (typedQuery === query) return;
    const timer = setTimeout(
      () => setSearch({ query: typedQuery, matchIndex: 0 }),
      DEBOUNCE_DELAY_MS,
    );
    return () => clearTimeout(timer);
  }, [typedQuery, query]);

  const { currentData: result, isError } = useSearchCellsQuery(
    typedQuery === '' || query === '' ? skipToken : { sheetId, query },
  );
  const matchCount = result?.matches.length ?? 0;
  const currentIndex = Math.min(matchIndex, matchCount - 1);

  // Only new results select a match; a refetch after an edit does not change the selection.
  const matchedQuery = matchCount > 0 ? query : null;
  const selectFirstMatch = useEffectEvent(() => result && onSelect({ ...result.matches[0] }));
  useEffect(() => {
    if (matchedQuery !== null) selectFirstMatch();
  }, [matchedQuery]);

  function stepMatch(direction: 1 | -1): void {
    if (!result || matchCount === 0) return;
    const newIndex = (currentIndex + direction + matchCount) % matchCount;
    setSearch({ query, matchIndex: newIndex });
    onSelect({ ...result.matches[newIndex] });
  }

  function getStatusText(): string {
    if (typedQuery === '') return '';
    if (isError) return 'Search failed';
    if (!result) return 'Searching…';
    if (matchCount === 0) return 'No matches';
    const suffix = result.isTruncated ? '+' : '';
    return `${formatInteger(currentIndex + 1)} of ${formatInteger(matchCount)}${suffix}`;
  }

  return { text, matches: result?.matches, statusText: getStatusText(), setText, stepMatch };
}
