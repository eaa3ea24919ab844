import { router } from 'expo-router';

import type { ResultLocation } from '@/domain/results/types';

/** Opens the Sheet Editor with the saved time selected. */
export function openResultRow({ sheetId, row, col }: ResultLocation): void {
  router.navigate({ pathname: '/sheet/[sheetId]', params: { sheetId, row, ...(col && { col }) } });
}
