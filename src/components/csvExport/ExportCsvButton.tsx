export function ExportCsvButton(_props: { sheetId: string }): null {
  return null;
}
