import type { VideoSummary } from './types';

/** White space, common punctuation, and the accents that NFD separates from their letters. */
const IGNORED_CHARACTERS_PATTERN = /[\s.,:;'’"()_\u0300-\u036f-]/g;

function getSearchKey(text: string): string {
  return text.normalize('NFD').replace(IGNORED_CHARACTERS_PATTERN, '').toLowerCase();
}

/** Returns the videos whose title or marker labels contain `query`. "100m" matches "100 M". */
export function searchVideos<Item extends Pick<VideoSummary, 'title' | 'markerLabels'>>(
  videos: readonly Item[],
  query: string,
): readonly Item[] {
  const queryKey = getSearchKey(query);
  if (queryKey === '') return videos;
  const isMatch = (text: string): boolean => getSearchKey(text).includes(queryKey);
  return videos.filter(
    ({ title, markerLabels }) => isMatch(title) || markerLabels.split(',').some(isMatch),
  );
}
