import { screen } from '@testing-library/react-native';

import { markersApi } from '@/store/markers/markersApi';

import { addTestVideo } from './addTestVideo';
import { activatePremium } from '../activatePremium';
import { renderApp } from '../renderApp';
import { startTestApp, type TestApp } from '../startTestApp';

const SPRINTS = [
  { title: 'Sprint 1', clipName: 'race/solo-30m-60fps.mp4', timesMs: { start: 500, finish: 4950 } },
  {
    title: 'Sprint 2',
    clipName: 'race/solo-30m-120fps.mp4',
    timesMs: { start: 1250, finish: 5575 },
  },
];

/** Adds a 60 fps sprint of 4.450 s and a 120 fps sprint of 4.325 s, and returns their IDs. */
export async function addMarkedSprints(app: TestApp) {
  const videoIds: string[] = [];
  for (const { title, clipName, timesMs } of SPRINTS) {
    const { id: videoId } = await addTestVideo(app, clipName, { title });
    for (const [kind, timeMs] of Object.entries(timesMs)) {
      await app.store
        .dispatch(markersApi.endpoints.addMarker.initiate({ videoId, kind, timeMs }))
        .unwrap();
    }
    videoIds.push(videoId);
  }
  return videoIds;
}

/** Opens both sprints in Compare, as a premium user. */
export async function renderComparison() {
  const app = await startTestApp();
  await activatePremium(app);
  const [firstId, secondId] = await addMarkedSprints(app);
  const view = await renderApp(
    `/compare/play?firstVideoId=${firstId}&secondVideoId=${secondId}`,
    app.services,
  );
  await screen.findByTestId('compare-offset');
  return view;
}
