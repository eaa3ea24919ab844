import { openResultRow } from '@/components/navigation/openResultRow';
import { describeConflicts, describeWrite } from '@/domain/results/describeWrite';
import type { ConflictResolution, WriteOutcome } from '@/domain/results/types';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useDialogs } from '@/hooks/useDialogs';
import { useServices } from '@/hooks/useServices';
import { showToast } from '@/store/toastSlice';

export type WriteStatus = 'written' | 'cancelled' | 'failed';

/** A mutation's trigger. It resolves without `data` if the mutation failed. */
type ResultMutation = (resolution?: ConflictResolution) => PromiseLike<{ data?: WriteOutcome }>;

/** Returns a function that runs a write, asks about edits made by hand, and confirms the result. */
export function useResultWrite(): (runMutation: ResultMutation) => Promise<WriteStatus> {
  const dispatch = useAppDispatch();
  const { showChoice } = useDialogs();
  const { haptics } = useServices();

  return async (runMutation) => {
    let { data: outcome } = await runMutation();
    if (outcome && outcome.conflicts.length > 0) {
      const resolution = await showChoice<ConflictResolution>({
        title: 'Overwrite your edits?',
        message: describeConflicts(outcome.conflicts),
        choices: [
          { label: 'Keep my edits', value: 'keep' },
          { label: 'Overwrite', value: 'overwrite', isDestructive: true },
        ],
      });
      if (resolution === null) return 'cancelled';
      outcome = (await runMutation(resolution)).data;
    }
    if (!outcome) return 'failed';

    const location = outcome.writtenSheets.at(0)?.location;
    const action = location ? { label: 'Open', onPress: () => openResultRow(location) } : undefined;
    haptics.playFeedback('success');
    dispatch(showToast({ kind: 'success', message: describeWrite(outcome.writtenSheets), action }));
    return 'written';
  };
}
