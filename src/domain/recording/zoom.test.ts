import { clampCameraZoom, getNextZoomPreset } from './zoom';

it.each([
  [0.5, 10, 1],
  [3, 2, 2],
  [50, 120, 8],
  [2, 0, 1],
])('clamps zoom %d with deviceMaxZoom %d to %d', (zoom, deviceMaxZoom, expected) => {
  expect(clampCameraZoom(zoom, deviceMaxZoom)).toBe(expected);
});

it.each([
  [1, 10, 2],
  [2.5, 10, 4],
  [4, 10, 1],
  [2, 3, 1],
])('follows zoom %d with deviceMaxZoom %d by preset %d', (zoom, deviceMaxZoom, expected) => {
  expect(getNextZoomPreset(zoom, deviceMaxZoom)).toBe(expected);
});
