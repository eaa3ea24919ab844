import { formatTime } from '@/domain/format/formatTime';
import { NO_LAP_OWNER, type VideoResultSource } from '@/domain/results/videoResults';
import { calculateFinishResults } from '@/domain/timing/results';
import type { MenuItem, MenuOptions } from '@/hooks/useDialogs';

/** Creates the menu that asks which of several finishes the unlabeled laps lead to. */
export function createLapOwnerMenu(
  { markers, slowMotionFactor, lapOwnerId }: VideoResultSource,
  onSelect: (lapOwnerId: string) => unknown,
): MenuOptions {
  function createItem(id: string, label: string, description: string): MenuItem {
    return { label, description, isSelected: id === lapOwnerId, onPress: () => onSelect(id) };
  }

  const finishItems = calculateFinishResults(markers, slowMotionFactor).map(
    ({ marker, elapsedMs }, index) =>
      createItem(marker.id, marker.label ?? `Finish ${index + 1}`, formatTime(elapsedMs)),
  );
  return {
    title: 'Whose laps are these?',
    message: 'Laps without a name are saved in the row that you choose.',
    items: [...finishItems, createItem(NO_LAP_OWNER, 'No one', 'Leave these laps out')],
  };
}
