import type { FrameRate } from '@/domain/recording/frameRates';
import type { MenuItem } from '@/hooks/useDialogs';

import { formatPrecision } from './formatPrecision';

export function createFrameRateItems(
  frameRates: readonly FrameRate[],
  selectedFps: number,
  onSelect: (frameRate: FrameRate) => unknown,
): MenuItem[] {
  return frameRates.map((frameRate) => ({
    label: `${frameRate} fps`,
    description: `Times to ${formatPrecision(frameRate)}`,
    isSelected: frameRate === selectedFps,
    onPress: () => onSelect(frameRate),
  }));
}
