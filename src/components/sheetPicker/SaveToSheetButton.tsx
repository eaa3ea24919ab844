export function SaveToSheetButton(_props: { videoId: string }): null {
  return null;
}
