import { clamp } from '@/domain/clamp';
import type { NormalizedPoint } from '@/domain/video/types';

const MAX_SCALE = 8;

export type Point = { x: number; y: number };
export type Size = { width: number; height: number };

/** The size of the view, and that of the video frame fitted into it at a scale of 1. */
export type VideoLayout = { view: Size; frame: Size };

/** `center` is the point of the frame at the center of the view, so it survives a new layout. */
export type Zoom = { scale: number; center: NormalizedPoint };

export const INITIAL_ZOOM: Zoom = { scale: 1, center: { x: 0.5, y: 0.5 } };

export function createVideoLayout(view: Size, aspectRatio: number): VideoLayout {
  const width = Math.max(Math.min(view.width, view.height * aspectRatio), 1);
  return { view, frame: { width, height: width / aspectRatio } };
}

/** Limits the scale, and keeps the frame covering the view along each axis where it can. */
export function clampZoom(
  { scale: requestedScale, center }: Zoom,
  { view, frame }: VideoLayout,
): Zoom {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const marginX = Math.min(view.width / (frame.width * scale), 1) / 2;
  const marginY = Math.min(view.height / (frame.height * scale), 1) / 2;
  return {
    scale,
    center: { x: clamp(center.x, marginX, 1 - marginX), y: clamp(center.y, marginY, 1 - marginY) },
  };
}

export function convertToViewPoint(
  point: NormalizedPoint,
  zoom: Zoom,
  { view, frame }: VideoLayout,
): Point {
  'worklet';
  return {
    x: view.width / 2 + (point.x - zoom.center.x) * frame.width * zoom.scale,
    y: view.height / 2 + (point.y - zoom.center.y) * frame.height * zoom.scale,
  };
}

/** Moves a point of the frame by `offset`, which is in view coordinates. */
export function translateFramePoint(
  point: NormalizedPoint,
  offset: Point,
  scale: number,
  { frame }: VideoLayout,
): NormalizedPoint {
  'worklet';
  return {
    x: clamp(point.x + offset.x / (frame.width * scale), 0, 1),
    y: clamp(point.y + offset.y / (frame.height * scale), 0, 1),
  };
}

/** Drags the frame by `offset`, which is in view coordinates. */
export function panZoom({ scale, center }: Zoom, offset: Point, layout: VideoLayout): Zoom {
  'worklet';
  const centerOffset = { x: -offset.x, y: -offset.y };
  return clampZoom(
    { scale, center: translateFramePoint(center, centerOffset, scale, layout) },
    layout,
  );
}

/** Changes the scale, keeping the part of the frame at `focalPoint` of the view in place. */
export function scaleZoom(
  zoom: Zoom,
  requestedScale: number,
  focalPoint: Point,
  layout: VideoLayout,
): Zoom {
  'worklet';
  const scale = clamp(requestedScale, 1, MAX_SCALE);
  const offsetRatio = 1 - scale / zoom.scale;
  const offset = {
    x: (focalPoint.x - layout.view.width / 2) * offsetRatio,
    y: (focalPoint.y - layout.view.height / 2) * offsetRatio,
  };
  return panZoom({ scale, center: zoom.center }, offset, layout);
}
