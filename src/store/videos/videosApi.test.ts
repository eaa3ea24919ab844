import { listMarkers } from '@/database/markerRepository';
import { remoteDeletions } from '@/database/schema/backup';
import type { VideoChanges } from '@/domain/video/types';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { addTestVideo } from '@dev/testing/videos/addTestVideo';
import {
  addRaceMarkers,
  listStoredPaths,
  listStoredVideos,
} from '@dev/testing/videos/videoLibrary';

import { saveThumbnail } from './saveThumbnail';
import { videosApi } from './videosApi';

const CLIP_NAME = 'race/sprint-100m-50fps.mp4';
const { endpoints } = videosApi;

let app: TestApp;

beforeEach(async () => {
  app = await startTestApp();
});

describe('listVideos', () => {
  const listVideos = () => app.store.dispatch(endpoints.listVideos.initiate()).unwrap();

  it('orders by createdAt, then by insertion, newest first', async () => {
    await addTestVideo(app, CLIP_NAME, { title: 'B', createdAt: 2 });
    await addTestVideo(app, CLIP_NAME, { title: 'A', createdAt: 2 });
    await addTestVideo(app, CLIP_NAME, { title: 'C', createdAt: 1 });

    expect((await listVideos()).map(({ title }) => title)).toEqual(['A', 'B', 'C']);
  });

  it('summarizes a video without markers', async () => {
    await addTestVideo(app);

    expect(await listVideos()).toMatchObject([
      { markerCount: 0, markerLabels: '', hasStart: false, winningTimeMs: null },
    ]);
  });

  it.each([
    [1, 12_340],
    [4, 3085],
  ])('with slowMotionFactor %d returns winningTimeMs %d', async (slowMotionFactor, expected) => {
    const video = await addTestVideo(app, CLIP_NAME, { slowMotionFactor });
    await addRaceMarkers(app, video.id);

    expect(await listVideos()).toMatchObject([
      { markerCount: 3, hasStart: true, winningTimeMs: expected },
    ]);
  });
});

it('getFrameTable does not read the clip file', async () => {
  const video = await addTestVideo(app);
  const readRange = jest.spyOn(app.services.files, 'readRange');

  const frameTable = await app.store.dispatch(endpoints.getFrameTable.initiate(video.id)).unwrap();

  expect(frameTable[667]).toBe(13_340);
  expect(readRange).not.toHaveBeenCalled();
});

describe('updateVideo', () => {
  const updateVideo = (videoId: string, changes: VideoChanges) =>
    app.store.dispatch(endpoints.updateVideo.initiate({ videoId, changes }));

  it('stores the normalized title and increments metadataRevision', async () => {
    const video = await addTestVideo(app);

    await updateVideo(video.id, { title: ' Heat  2 ' });

    expect(await listStoredVideos(app)).toMatchObject([{ title: 'Heat 2', metadataRevision: 2 }]);
  });

  it.each([{ title: ' ' }, { slowMotionFactor: 0 }])('rejects %j', async (changes) => {
    const video = await addTestVideo(app);

    const { error } = await updateVideo(video.id, changes);

    expect(error?.message).toContain('outside');
    expect(await listStoredVideos(app)).toMatchObject([video]);
  });
});

describe('deleteVideo', () => {
  const deleteVideo = (videoId: string) =>
    app.store.dispatch(endpoints.deleteVideo.initiate(videoId));

  it('deletes the row, markers and files of that video only', async () => {
    const otherVideo = await addTestVideo(app);
    const video = await addTestVideo(app);
    await addRaceMarkers(app, video.id);

    await deleteVideo(video.id);

    expect(await listStoredVideos(app)).toMatchObject([otherVideo]);
    expect(await app.database.read((session) => listMarkers(session, video.id))).toEqual([]);
    expect(listStoredPaths(app)).toEqual([otherVideo.localUri, otherVideo.thumbnailPath]);
  });

  it.each([
    ['none', 0],
    ['uploading', 1],
    ['done', 1],
  ] as const)('with backupState %s queues %d remote deletions', async (backupState, expected) => {
    const video = await addTestVideo(app, CLIP_NAME, { backupState });
    app.services.faults.setActive('offline');

    await deleteVideo(video.id);

    const rows = await app.database.read((session) => session.select().from(remoteDeletions));
    expect(rows).toHaveLength(expected);
  });

  it('keeps the files if the database write fails', async () => {
    const video = await addTestVideo(app);
    app.services.faults.setActive('databaseFailure');

    await deleteVideo(video.id);

    expect(listStoredPaths(app)).toEqual([video.localUri, video.thumbnailPath]);
  });

  it('discards a thumbnail that completes after the deletion', async () => {
    const video = await addTestVideo(app);
    await deleteVideo(video.id);

    await app.store.dispatch(saveThumbnail(video));

    expect(listStoredPaths(app)).toEqual([]);
  });
});
