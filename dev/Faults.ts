export const FAULT_LABELS = {
  offline: 'Offline',
  cellular: 'Mobile data only',
  lowStorage: 'Low storage',
  diskFull: 'Disk fills while recording',
  databaseFailure: 'Database writes fail',
  databaseReadFailure: 'Database reads fail',
  databaseBlocked: 'Database does not respond',
  cameraDenied: 'Camera denied',
  microphoneDenied: 'Microphone denied',
  cameraFailure: 'Camera fails',
  photosDenied: 'Slow-motion original denied',
  notificationsDenied: 'Notifications denied',
  purchaseCancelled: 'Purchase cancelled',
  purchaseRefused: 'Purchase refused',
  billingUnavailable: 'Purchases unavailable',
  serverFailure: 'Server returns 500',
} as const;

export type FaultName = keyof typeof FAULT_LABELS;

/** The failure switches that fakes read. Tests and the dev menu set them. */
export class Faults {
  private readonly activeNames = new Set<FaultName>();
  private readonly listeners = new Set<() => void>();

  isActive(name: FaultName): boolean {
    return this.activeNames.has(name);
  }

  setActive(name: FaultName, isActive = true): void {
    if (isActive) this.activeNames.add(name);
    else this.activeNames.delete(name);
    this.listeners.forEach((listener) => listener());
  }

  subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}
