export type LocalNotification = { title: string; body: string };

export type Notifications = {
  hasPermission(): Promise<boolean>;
  /** Prompts if the system still allows a prompt, and resolves when the prompt closes. */
  requestPermission(): Promise<void>;
  /** Does nothing without permission. */
  showNotification(notification: LocalNotification): Promise<void>;
};
