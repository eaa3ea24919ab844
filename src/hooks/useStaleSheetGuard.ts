export function useStaleSheetGuard(_videoId: string): void {}
