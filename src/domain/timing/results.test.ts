import { createTestMarkers, type MarkerFields } from '@dev/testing/videos/testMarkers';

import { calculateFinishResults, calculateLapResults } from './results';

function createRace(...markerFields: MarkerFields[]) {
  return createTestMarkers([['start', 1000], ...markerFields]);
}

describe('calculateFinishResults', () => {
  it('sorts finishes by time, with gaps to the previous finisher and the winner', () => {
    const markers = createRace(['finish', 14_020], ['finish', 13_340], ['finish', 13_900]);

    expect(calculateFinishResults(markers, 1)).toMatchObject([
      { rank: 1, elapsedMs: 12_340, gapToPreviousMs: null, gapToWinnerMs: null },
      { rank: 2, elapsedMs: 12_900, gapToPreviousMs: 560, gapToWinnerMs: 560 },
      { rank: 3, elapsedMs: 13_020, gapToPreviousMs: 120, gapToWinnerMs: 680 },
    ]);
  });

  it('returns equal ranks for finishes with equal timeMs', () => {
    const markers = createRace(
      ['finish', 2000],
      ['finish', 3000],
      ['finish', 3000],
      ['finish', 4000],
    );

    expect(calculateFinishResults(markers, 1).map(({ rank }) => rank)).toEqual([1, 2, 2, 4]);
  });

  it('divides by slowMotionFactor, and keeps gaps equal to the difference of the times', () => {
    const markers = createRace(['finish', 3003], ['finish', 3036]);

    expect(calculateFinishResults(markers, 8)).toMatchObject([
      { elapsedMs: 250 },
      { elapsedMs: 255, gapToWinnerMs: 5 },
    ]);
  });

  it('returns no results without a start', () => {
    expect(calculateFinishResults(createTestMarkers([['finish', 2000]]), 1)).toEqual([]);
  });
});

describe('calculateLapResults', () => {
  it('calculates lap times per label, ignoring case', () => {
    const markers = createRace(
      ['lap', 3000, 'Maya'],
      ['lap', 3500, 'Jonas'],
      ['lap', 6000, 'maya'],
    );

    expect(calculateLapResults(markers, 1)).toMatchObject([
      { lapNumber: 1, lapTimeMs: 2000, elapsedMs: 2000 },
      { lapNumber: 1, lapTimeMs: 2500, elapsedMs: 2500 },
      { lapNumber: 2, lapTimeMs: 3000, elapsedMs: 5000 },
    ]);
  });

  it('adds the segment to the finish with the same label as the last lap', () => {
    const markers = createRace(
      ['lap', 3000, 'Maya'],
      ['finish', 7000, 'Jonas'],
      ['finish', 8000, 'Maya'],
    );

    expect(calculateLapResults(markers, 1)).toMatchObject([
      { isLastLap: false, finishId: markers[3].id },
      { isLastLap: true, lapNumber: 2, lapTimeMs: 5000, elapsedMs: 7000 },
    ]);
  });

  it('assigns unlabeled laps to the only finish', () => {
    const markers = createRace(['lap', 3000], ['finish', 8000, 'Maya']);

    expect(calculateLapResults(markers, 1).map(({ lapTimeMs }) => lapTimeMs)).toEqual([2000, 5000]);
  });

  it('assigns unlabeled laps to none of several finishes', () => {
    const markers = createRace(['lap', 3000], ['finish', 7000], ['finish', 8000]);

    expect(calculateLapResults(markers, 1)).toMatchObject([{ finishId: null }]);
  });

  it('assigns unlabeled laps to unlabeledLapsFinishId', () => {
    const markers = createRace(['lap', 3000], ['finish', 7000], ['finish', 8000]);

    expect(calculateLapResults(markers, 1, markers[3].id)).toMatchObject([
      { finishId: markers[3].id },
      { lapTimeMs: 5000 },
    ]);
  });

  it('adds no last lap of zero length', () => {
    const markers = createRace(['lap', 8000], ['finish', 8000]);

    expect(calculateLapResults(markers, 1)).toMatchObject([{ lapTimeMs: 7000 }]);
  });

  it('does not assign a lap after the finish to that finish', () => {
    const markers = createRace(['finish', 8000], ['lap', 9000]);

    expect(calculateLapResults(markers, 1)).toMatchObject([{ lapTimeMs: 8000, finishId: null }]);
  });
});
