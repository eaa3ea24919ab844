import { listMarkers } from '@/database/markerRepository';
import { getVideo } from '@/database/videoRepository';
import { startTestApp } from '@dev/testing/startTestApp';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';
import {
  addTestMarkers,
  generateMarkerFields,
  type MarkerFields,
} from '@dev/testing/videos/testMarkers';

import { markersApi } from './markersApi';

const { addMarker, updateMarker, deleteMarker, revertMarkerChange, listRecentLabels } =
  markersApi.endpoints;
const RACE: MarkerFields[] = [
  ['start', 2000],
  ['lap', 5000, 'Maya'],
];

async function createMarkedVideo(markerFields = RACE) {
  const app = await startTestApp();
  const { id: videoId } = await addTestVideo(app);
  const markers = await addTestMarkers(app, videoId, markerFields);
  const readMarkers = () => app.database.read((session) => listMarkers(session, videoId));
  return { ...app, videoId, markers, readMarkers };
}

it('moves the start when a second one is added', async () => {
  const { store, videoId, markers, readMarkers } = await createMarkedVideo();

  await store.dispatch(addMarker.initiate({ videoId, kind: 'start', timeMs: 1000 }));

  expect(await readMarkers()).toEqual([{ ...markers[0], timeMs: 1000 }, markers[1]]);
});

it('keeps one start after two concurrent additions', async () => {
  const { store, videoId, readMarkers } = await createMarkedVideo([]);

  await Promise.all(
    [100, 200].map((timeMs) =>
      store.dispatch(addMarker.initiate({ videoId, kind: 'start', timeMs })),
    ),
  );

  expect(await readMarkers()).toMatchObject([{ kind: 'start', timeMs: 200 }]);
});

it.each([
  ['a lap before the start', 'lap', 1000],
  ['a finish before the start', 'finish', 1999],
  ['a start after an existing marker', 'start', 5001],
] as const)('rejects %s', async (_case, kind, timeMs) => {
  const { store, videoId, markers, readMarkers } = await createMarkedVideo();

  const { error } = await store.dispatch(addMarker.initiate({ videoId, kind, timeMs }));

  expect(error).toMatchObject({ userMessage: 'Mark is before start' });
  expect(await readMarkers()).toEqual(markers);
});

it('rejects moving a lap before the start', async () => {
  const { store, videoId, markers } = await createMarkedVideo();

  const { error } = await store.dispatch(
    updateMarker.initiate({ videoId, markerId: markers[1].id, changes: { timeMs: 1000 } }),
  );

  expect(error).toMatchObject({ userMessage: 'Mark is before start' });
});

it('rejects deleting a start that other markers depend on', async () => {
  const { store, videoId, markers } = await createMarkedVideo();

  const { error } = await store.dispatch(
    deleteMarker.initiate({ videoId, markerId: markers[0].id }),
  );

  expect(error).toMatchObject({ userMessage: 'Laps and finishes need a start. Move it instead.' });
});

it('deletes a start that is the only marker', async () => {
  const { store, videoId, markers, readMarkers } = await createMarkedVideo([['start', 0]]);

  await store.dispatch(deleteMarker.initiate({ videoId, markerId: markers[0].id }));

  expect(await readMarkers()).toEqual([]);
});

it('accepts marker 2,000 and rejects marker 2,001', async () => {
  const { store, videoId, readMarkers } = await createMarkedVideo(generateMarkerFields(1999));

  await store.dispatch(addMarker.initiate({ videoId, kind: 'lap', timeMs: 20 }));
  const { error } = await store.dispatch(addMarker.initiate({ videoId, kind: 'lap', timeMs: 40 }));

  expect(error).toMatchObject({
    userMessage: 'A video can have up to 2,000 marks. Delete one to add another.',
  });
  expect(await readMarkers()).toHaveLength(2000);
});

it.each([
  ['normalizes a label', { label: '  مريم   🏃 ' }, { label: 'مريم 🏃' }],
  ['removes a blank label', { label: ' ' }, { label: null }],
  ['keeps the label if the new one is too long', { label: 'x'.repeat(81) }, { label: 'Maya' }],
  ['changes a lap into a finish', { kind: 'finish' }, { kind: 'finish', label: 'Maya' }],
] as const)('%s', async (_case, changes, expectedFields) => {
  const { store, videoId, markers, readMarkers } = await createMarkedVideo();

  await store.dispatch(updateMarker.initiate({ videoId, markerId: markers[1].id, changes }));

  expect((await readMarkers())[1]).toMatchObject(expectedFields);
});

it('restores a deleted marker with its ID and order', async () => {
  const { store, videoId, markers, readMarkers } = await createMarkedVideo();
  const change = await store
    .dispatch(deleteMarker.initiate({ videoId, markerId: markers[1].id }))
    .unwrap();

  await store.dispatch(revertMarkerChange.initiate({ videoId, change }));

  expect(await readMarkers()).toEqual(markers);
});

it("increments the video's metadataRevision", async () => {
  const { store, database, videoId } = await createMarkedVideo();

  await store.dispatch(addMarker.initiate({ videoId, kind: 'finish', timeMs: 9000 }));

  expect(await database.read((session) => getVideo(session, videoId))).toMatchObject({
    metadataRevision: 2,
  });
});

it('lists distinct labels, the newest first', async () => {
  const { store } = await createMarkedVideo([
    ...RACE,
    ['lap', 3000, 'Jonas'],
    ['lap', 4000, 'Nadia'],
    ['finish', 9000, 'Jonas'],
  ]);

  expect(await store.dispatch(listRecentLabels.initiate()).unwrap()).toEqual([
    'Jonas',
    'Nadia',
    'Maya',
  ]);
});
