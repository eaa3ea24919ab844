import { skipToken } from '@reduxjs/toolkit/query/react';
import { useMemo, useState } from 'react';

import type { SaveStatus } from '@/database/results/updateVideoResults';
import { normalizeName } from '@/domain/names';
import { formatResult, listFields } from '@/domain/results/fields';
import { mergeMappings, resolveMapping } from '@/domain/results/mapping';
import type { ColumnMapping, FieldValues } from '@/domain/results/types';
import { createVideoResults, type VideoResultSource } from '@/domain/results/videoResults';
import { createUniqueName } from '@/domain/sheets/sheetNames';
import type { Column, SheetSummary } from '@/domain/sheets/types';
import { useGetLastUsedSheetIdQuery, useGetPickerTargetQuery } from '@/store/results/resultsApi';
import { useListSheetsQuery } from '@/store/sheets/sheetsApi';

const DEFAULT_SHEET_NAME = 'Results';

export type SheetPickerInput = {
  videoId: string;
  saveStatus: SaveStatus;
  /** Null selects a new sheet. The default is the sheet used last. */
  initialSheetId?: string | null;
};

type SheetPickerForm = {
  /** Undefined until loaded. The sheet used last comes first. */
  sheets: SheetSummary[] | undefined;
  /** Those of the selected sheet. Undefined until loaded. */
  columns: readonly Column[] | undefined;
  loadError: unknown;
  /** Null while a new sheet is selected. */
  sheetId: string | null;
  newSheetName: string;
  event: string;
  hasTypedText: boolean;
  source: VideoResultSource;
  rows: FieldValues[];
  mapping: ColumnMapping;
  retryLoad(): void;
  selectSheet(sheetId: string | null): void;
  setNewSheetName(name: string): void;
  setEvent(event: string): void;
  setLapOwnerId(lapOwnerId: string): void;
  changeMapping(changes: ColumnMapping): void;
};

/** Moves the sheet used last to the start, and otherwise the manual log to the end. */
function sortSheets(sheets: readonly SheetSummary[], lastUsedId: string | null): SheetSummary[] {
  const getSortKey = ({ id, isManualLog }: SheetSummary): number =>
    id === lastUsedId ? -1 : Number(isManualLog);
  return [...sheets].sort((first, second) => getSortKey(first) - getSortKey(second));
}

/** The Sheet Picker's state: each value is the user's choice if any, else a remembered default. */
export function useSheetPickerForm({
  videoId,
  saveStatus,
  initialSheetId,
}: SheetPickerInput): SheetPickerForm {
  const [chosenSheetId, setChosenSheetId] = useState(initialSheetId);
  const [typedSheetName, setNewSheetName] = useState<string>();
  const [typedEvent, setEvent] = useState<string>();
  const [lapOwnerId, setLapOwnerId] = useState(saveStatus.source.lapOwnerId);
  const [chosenMapping, setChosenMapping] = useState<ColumnMapping>({});

  const sheetsQuery = useListSheetsQuery();
  const lastUsedQuery = useGetLastUsedSheetIdQuery();
  const lastUsedId = lastUsedQuery.data;
  const sheets =
    sheetsQuery.data && lastUsedId !== undefined
      ? sortSheets(sheetsQuery.data, lastUsedId)
      : undefined;
  const defaultSheet = sheets?.find(({ id, isManualLog }) => id === lastUsedId || !isManualLog);
  const sheetId = chosenSheetId === undefined ? (defaultSheet?.id ?? null) : chosenSheetId;
  const targetQuery = useGetPickerTargetQuery(sheetId === null ? skipToken : { sheetId, videoId });
  const target = targetQuery.currentData;
  const failedQuery = [sheetsQuery, lastUsedQuery, targetQuery].find(({ isError }) => isError);

  const defaultEvent = saveStatus.linkedSheets.length > 0 ? saveStatus.source.event : target?.event;
  const event = typedEvent ?? defaultEvent ?? '';
  const source = useMemo(
    () => ({ ...saveStatus.source, event: normalizeName(event), lapOwnerId }),
    [saveStatus.source, event, lapOwnerId],
  );
  const rows = useMemo(() => createVideoResults(source).map(formatResult), [source]);
  const preferredMapping = mergeMappings(target?.mapping ?? {}, chosenMapping);
  const resolvedMapping = resolveMapping(listFields(rows), target?.columns ?? [], preferredMapping);
  const sheetNames = sheets?.map(({ name }) => name) ?? [];

  return {
    sheets,
    columns: sheets && sheetId === null ? [] : target?.columns,
    loadError: failedQuery?.error,
    sheetId,
    newSheetName: typedSheetName ?? createUniqueName(DEFAULT_SHEET_NAME, sheetNames),
    event,
    hasTypedText: Boolean(typedEvent || (sheetId === null && typedSheetName)),
    source,
    rows,
    mapping: mergeMappings(preferredMapping, resolvedMapping),
    retryLoad: () => void failedQuery?.refetch(),
    selectSheet(selectedId) {
      if (selectedId !== sheetId) setChosenMapping({});
      setChosenSheetId(selectedId);
    },
    setNewSheetName,
    setEvent,
    setLapOwnerId,
    changeMapping: (changes) => setChosenMapping((mapping) => mergeMappings(mapping, changes)),
  };
}
