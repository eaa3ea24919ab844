import { formatSeconds } from '@/domain/format/formatTime';

export function formatPrecision(fps: number): string {
  return `±${formatSeconds(1000 / fps)} s`;
}
