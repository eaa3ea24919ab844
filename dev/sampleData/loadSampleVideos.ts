import dayjs from 'dayjs';

import type { AppThunk } from '@/store/types';

import { addSampleSoloSession } from './addSampleSoloSession';
import { addSampleVideo, type SampleVideo } from './addSampleVideo';

export const SOLO_SPRINT: SampleVideo = {
  clip: require('../clips/race/solo-30m-60fps.mp4'),
  markers: [
    { kind: 'start', timeMs: 500 },
    { kind: 'finish', timeMs: 4950, label: 'Maya' },
  ],
};

function getSoloTimeMs(nowMs: number, minute: number): number {
  return dayjs(nowMs).subtract(2, 'day').hour(18).minute(minute).valueOf();
}

function createSampleVideos(nowMs: number, soloSessionId: string): SampleVideo[] {
  const raceClip = require('../clips/race/sprint-100m-50fps.mp4');
  return [
    {
      clip: raceClip,
      title: '100 m, heat 2',
      createdAt: nowMs,
      guideLine: { start: { x: 0.71, y: 0.3 }, end: { x: 0.71, y: 0.93 } },
      markers: [
        { kind: 'start', timeMs: 1000 },
        { kind: 'lap', timeMs: 7780, label: 'Maya' },
        { kind: 'finish', timeMs: 13_340, label: 'Maya' },
        { kind: 'finish', timeMs: 13_900, label: 'Jonas' },
        { kind: 'finish', timeMs: 14_020, label: 'Priya' },
      ],
    },
    {
      clip: raceClip,
      title: '100 m, heat 1',
      createdAt: dayjs(nowMs).subtract(11, 'minute').valueOf(),
      markers: [],
    },
    {
      clip: require('../clips/race/solo-30m-120fps.mp4'),
      title: '30 m starts, clip 2',
      createdAt: getSoloTimeMs(nowMs, 5),
      soloSessionId,
      markers: [
        { kind: 'start', timeMs: 1250 },
        { kind: 'finish', timeMs: 5575, label: 'Maya' },
      ],
    },
    {
      ...SOLO_SPRINT,
      title: '30 m starts, clip 1',
      createdAt: getSoloTimeMs(nowMs, 3),
      soloSessionId,
    },
  ];
}

export function loadSampleVideos(): AppThunk {
  return async (dispatch, _getState, { services: { clock } }) => {
    const nowMs = clock.getWallTimeMs();
    const soloSessionId = await dispatch(addSampleSoloSession(getSoloTimeMs(nowMs, 2)));
    for (const sample of createSampleVideos(nowMs, soloSessionId)) {
      await dispatch(addSampleVideo(sample));
    }
  };
}
