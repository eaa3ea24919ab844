export const MARKER_KINDS = ['start', 'lap', 'finish'] as const;
export type MarkerKind = (typeof MARKER_KINDS)[number];

export type Marker = {
  id: string;
  videoId: string;
  kind: MarkerKind;
  /** The marked frame's timestamp in the file, rounded. */
  timeMs: number;
  label: string | null;
  /** Creation order within the video. It orders markers with equal timeMs. */
  order: number;
};

/** One edit: `before` is null for an insertion, and `after` is null for a deletion. */
export type MarkerChange = { before: Marker | null; after: Marker | null };
