export type SystemSettings = {
  /** Opens the app's page in the phone's settings, where permissions are granted. */
  openAppSettings(): Promise<void>;
};
