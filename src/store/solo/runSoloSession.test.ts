import { findSoloSession } from '@/database/soloSessionRepository';
import { listVideoSummaries } from '@/database/videoRepository';
import type { SoloPlan } from '@/domain/solo/types';
import { createTestServices, relaunchServices } from '@dev/testing/createTestServices';
import { startTestApp, type TestApp } from '@dev/testing/startTestApp';
import { getClipPath } from '@dev/testing/videos/getClipPath';

import { runSoloSession } from './runSoloSession';
import { soloApi } from './soloApi';

/** Without camera latency, the clips span 10–15 s, 20–25 s and 30–35 s. */
const PLAN: SoloPlan = { clipCount: 3, clipLengthSec: 5, restSec: 5, firstCountdownSec: 10 };

async function startSession(planChanges: Partial<SoloPlan> = {}, services = createTestServices()) {
  const app = await startTestApp(services);
  const plan = { ...PLAN, ...planChanges };
  const soloSession = await app.store
    .dispatch(soloApi.endpoints.createSoloSession.initiate(plan))
    .unwrap();
  const startTimeMs = Date.now();
  const runner = app.store.dispatch(runSoloSession(soloSession.id, plan, () => {}));

  async function readStoredSession({ database }: TestApp = app) {
    await jest.advanceTimersByTimeAsync(100);
    const videos = await database.read(listVideoSummaries);
    const row = await database.read((session) => findSoloSession(session, soloSession.id));
    const clips = videos.filter((video) => video.soloSessionId === soloSession.id).reverse();
    return { ...row, clipTitles: clips.map((clip) => clip.title) };
  }

  function listBeepTimesMs(kind: 'countdown' | 'start'): number[] {
    return services.sound.playedBeeps
      .filter((beep) => beep.kind === kind)
      .map((beep) => beep.timeMs - startTimeMs);
  }

  return { services, runner, readStoredSession, listBeepTimesMs };
}

describe('schedule', () => {
  it('saves every clip and ends in done', async () => {
    const { readStoredSession } = await startSession();

    await jest.advanceTimersByTimeAsync(35_000);

    expect(await readStoredSession()).toMatchObject({
      state: 'done',
      completedClips: 3,
      clipTitles: ['Solo clip 1', 'Solo clip 2', 'Solo clip 3'],
    });
  });

  it('starts 50 clips exactly 8 s apart despite camera latency', async () => {
    const { services, listBeepTimesMs, readStoredSession } = await startSession({
      clipCount: 50,
      restSec: 3,
    });
    services.camera.startDelayMs = 230;
    services.camera.finalizeDelayMs = 610;

    await jest.advanceTimersByTimeAsync(410_000);

    expect(listBeepTimesMs('start')).toEqual(
      Array.from({ length: 50 }, (_, index) => 10_230 + index * 8000),
    );
    expect(await readStoredSession()).toMatchObject({ state: 'done', completedClips: 50 });
  });

  it('ignores a change of the wall clock', async () => {
    const { services, listBeepTimesMs } = await startSession();
    await jest.advanceTimersByTimeAsync(16_000);

    services.clock.shiftWallTime(3_600_000);
    await jest.advanceTimersByTimeAsync(20_000);

    expect(listBeepTimesMs('start')).toEqual([10_000, 20_000, 30_000]);
  });

  it('delays the next clip until a slow finalization has ended', async () => {
    const { services, listBeepTimesMs } = await startSession({ clipCount: 2, restSec: 3 });
    services.camera.finalizeDelayMs = 4000;

    await jest.advanceTimersByTimeAsync(35_000);

    expect(listBeepTimesMs('start')).toEqual([10_000, expect.closeTo(22_000, -1)]);
  });
});

describe('cues', () => {
  it('beeps in each of the last 3 s before a clip', async () => {
    const { listBeepTimesMs } = await startSession({ clipCount: 2 });

    await jest.advanceTimersByTimeAsync(25_000);

    expect(listBeepTimesMs('countdown')).toEqual([7000, 8000, 9000, 17_000, 18_000, 19_000]);
  });

  it('plays a haptic with each countdown beep', async () => {
    const { services } = await startSession();

    await jest.advanceTimersByTimeAsync(11_000);

    expect(services.haptics.playFeedback.mock.calls).toEqual([['impact'], ['impact'], ['impact']]);
  });

  it('plays no start beep if the camera does not start', async () => {
    const { services, listBeepTimesMs } = await startSession();
    services.faults.setActive('cameraFailure');

    await jest.advanceTimersByTimeAsync(35_000);

    expect(listBeepTimesMs('start')).toEqual([]);
  });
});

describe.each([
  ['the countdown', 5000, 0],
  ['a rest', 16_000, 1],
  ['a recording', 22_000, 2],
])('during %s', (_name, elapsedMs, expectedClipCount) => {
  it(`keeps ${expectedClipCount} clips after Cancel`, async () => {
    const { runner, readStoredSession } = await startSession();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    runner.sendCommand({ type: 'cancel', reason: 'user' });
    await jest.advanceTimersByTimeAsync(60_000);

    const stored = await readStoredSession();
    expect(stored).toMatchObject({ state: 'cancelled', cancelReason: 'user' });
    expect(stored.clipTitles).toHaveLength(expectedClipCount);
  });

  it(`keeps ${expectedClipCount} clips after a move to the background`, async () => {
    const { services, readStoredSession } = await startSession();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    services.appLifecycle.setInForeground(false);

    const stored = await readStoredSession();
    expect(stored).toMatchObject({ state: 'cancelled', cancelReason: 'background' });
    expect(stored.clipTitles).toHaveLength(expectedClipCount);
  });

  it('notifies once of a move to the background', async () => {
    const { services } = await startSession();
    await jest.advanceTimersByTimeAsync(elapsedMs);

    services.appLifecycle.setInForeground(false);
    await jest.advanceTimersByTimeAsync(1000);

    expect(services.notifications.shownNotifications).toMatchObject([
      { title: 'Solo session stopped' },
    ]);
  });
});

describe('interruptions', () => {
  it('does not notify of a move to the background after the end', async () => {
    const { services } = await startSession();
    await jest.advanceTimersByTimeAsync(36_000);

    services.appLifecycle.setInForeground(false);
    await jest.advanceTimersByTimeAsync(1000);

    expect(services.notifications.shownNotifications).toEqual([]);
  });

  it('stops a camera that starts after Cancel', async () => {
    const { services, runner } = await startSession();
    services.camera.startDelayMs = 500;
    await jest.advanceTimersByTimeAsync(10_100);

    runner.sendCommand({ type: 'cancel', reason: 'user' });
    await jest.advanceTimersByTimeAsync(500);

    expect(services.camera.recordingOptions).toBeNull();
  });

  it('checks the storage before each clip', async () => {
    const { services, readStoredSession } = await startSession();
    await jest.advanceTimersByTimeAsync(16_000);

    services.files.freeBytes = 110_000_000;
    await jest.advanceTimersByTimeAsync(20_000);

    expect(await readStoredSession()).toMatchObject({
      cancelReason: 'storageFull',
      completedClips: 1,
    });
  });

  it.each(['storageFull', 'interrupted'] as const)(
    'keeps a clip that ends as %s',
    async (reason) => {
      const { services, readStoredSession } = await startSession();
      await jest.advanceTimersByTimeAsync(12_000);

      services.camera.endRecording(reason);

      expect(await readStoredSession()).toMatchObject({
        state: 'cancelled',
        cancelReason: reason,
        completedClips: 1,
      });
    },
  );

  it('reopens as cancelled after a crash, with the clip that was being recorded', async () => {
    const { services, readStoredSession } = await startSession();
    await jest.advanceTimersByTimeAsync(22_000);
    await services.files.copyFromUri(
      getClipPath(services.camera.clipName),
      services.camera.recordingOptions!.path,
    );

    const relaunchedApp = await startTestApp(relaunchServices(services));

    const stored = await readStoredSession(relaunchedApp);
    expect(stored).toMatchObject({
      state: 'cancelled',
      cancelReason: 'appClosed',
      completedClips: 2,
    });
    expect(stored.clipTitles).toHaveLength(2);
  });

  it('recovers at the next launch a clip whose database write failed', async () => {
    const { services, readStoredSession } = await startSession();
    await jest.advanceTimersByTimeAsync(12_000);
    services.faults.setActive('databaseFailure');
    await jest.advanceTimersByTimeAsync(30_000);
    services.faults.setActive('databaseFailure', false);

    const relaunchedApp = await startTestApp(relaunchServices(services));

    expect(await readStoredSession(relaunchedApp)).toMatchObject({
      state: 'cancelled',
      completedClips: 1,
    });
  });
});
