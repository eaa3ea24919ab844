import type { AppLifecycle } from '@/services/AppLifecycle';

export class FakeAppLifecycle implements AppLifecycle {
  private inForeground = true;
  private readonly listeners = new Set<(isInForeground: boolean) => void>();

  isInForeground(): boolean {
    return this.inForeground;
  }

  subscribe(listener: (isInForeground: boolean) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  setInForeground(isInForeground: boolean): void {
    this.inForeground = isInForeground;
    [...this.listeners].forEach((listener) => listener(isInForeground));
  }
}
