import {
  convertToViewPoint,
  createVideoLayout,
  INITIAL_ZOOM,
  panZoom,
  scaleZoom,
  translateFramePoint,
} from './zoomGeometry';

const LAYOUT = createVideoLayout({ width: 400, height: 200 }, 2);
const VIEW_CENTER = { x: 200, y: 100 };

it('positions a point within a letterboxed frame', () => {
  const layout = createVideoLayout({ width: 400, height: 200 }, 0.5);

  expect(convertToViewPoint({ x: 0, y: 1 }, INITIAL_ZOOM, layout)).toEqual({ x: 150, y: 200 });
});

it('keeps the focal point in place while scaling', () => {
  const zoom = scaleZoom(INITIAL_ZOOM, 4, { x: 300, y: 50 }, LAYOUT);

  expect(convertToViewPoint({ x: 0.75, y: 0.25 }, zoom, LAYOUT)).toEqual({ x: 300, y: 50 });
});

it.each([
  [0.5, 1],
  [20, 8],
])('clamps the scale %d to %d', (scale, expectedScale) => {
  expect(scaleZoom(INITIAL_ZOOM, scale, VIEW_CENTER, LAYOUT).scale).toBe(expectedScale);
});

it('stops a pan at the edge of the frame', () => {
  const zoom = panZoom(scaleZoom(INITIAL_ZOOM, 2, VIEW_CENTER, LAYOUT), { x: 999, y: 999 }, LAYOUT);

  expect(convertToViewPoint({ x: 0, y: 0 }, zoom, LAYOUT)).toEqual({ x: 0, y: 0 });
});

it('moves a point by the scaled offset, within the frame', () => {
  expect(translateFramePoint({ x: 0.5, y: 0.5 }, { x: 200, y: 999 }, 2, LAYOUT)).toEqual({
    x: 0.75,
    y: 1,
  });
});
