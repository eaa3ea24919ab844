export const CAMERA_POSITIONS = ['back', 'front'] as const;
export type CameraPosition = (typeof CAMERA_POSITIONS)[number];

/** `stopped` follows a request. `interrupted` covers a call, the background and a camera error. */
export type RecordingEndReason = 'stopped' | 'storageFull' | 'interrupted';
