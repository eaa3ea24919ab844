import { screen } from '@testing-library/react-native';

import { listMarkers } from '@/database/markerRepository';
import type { Video } from '@/domain/video/types';

import { addTestVideo } from './addTestVideo';
import { addTestMarkers, type MarkerFields } from './testMarkers';
import { renderApp } from '../renderApp';
import { startTestApp } from '../startTestApp';

type EditorOptions = {
  clipName?: string;
  overrides?: Partial<Video>;
  /** Returns the URL's query string. */
  createQuery?: (markerIds: string[]) => string;
};

/** Stores a test clip with markers and opens it in the Marker Editor. */
export async function renderMarkerEditor(
  markerFields: MarkerFields[] = [],
  { clipName, overrides, createQuery }: EditorOptions = {},
) {
  const app = await startTestApp();
  const video = await addTestVideo(app, clipName, overrides);
  const markers = await addTestMarkers(app, video.id, markerFields);

  const query = createQuery?.(markers.map(({ id }) => id)) ?? '';
  const view = await renderApp(`/video/${video.id}${query}`, app.services);
  await screen.findByTestId('elapsed-time');

  async function readStoredMarkers() {
    const rows = await app.database.read((session) => listMarkers(session, video.id));
    return rows.map(({ kind, timeMs, label }) => (label ? [kind, timeMs, label] : [kind, timeMs]));
  }
  return { ...view, video, readStoredMarkers };
}
