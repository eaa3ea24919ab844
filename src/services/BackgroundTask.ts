export type BackgroundTask = object;
