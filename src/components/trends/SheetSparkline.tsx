export function SheetSparkline(_props: { sheetId: string }): null {
  return null;
}
