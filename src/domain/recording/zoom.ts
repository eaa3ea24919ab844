export const MIN_ZOOM = 1;
/** Cameras report digital zoom factors above 100, which leave too few pixels to judge a finish. */
const MAX_ZOOM = 8;
const ZOOM_PRESETS = [2, 4];

export function clampCameraZoom(zoom: number, deviceMaxZoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(zoom, deviceMaxZoom, MAX_ZOOM));
}

/** Returns the first supported preset above `zoom`, or MIN_ZOOM if there is none. */
export function getNextZoomPreset(zoom: number, deviceMaxZoom: number): number {
  return ZOOM_PRESETS.find((preset) => preset > zoom && preset <= deviceMaxZoom) ?? MIN_ZOOM;
}
