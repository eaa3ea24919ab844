import { router, useFocusEffect, useNavigation, usePreventRemove } from 'expo-router';
import { useCallback, useEffect, useRef, useState } from 'react';

import type { SoloCommand } from '@/domain/solo/reduceSoloState';
import { hasEnded, type SoloState } from '@/domain/solo/soloState';
import type { SoloPlan } from '@/domain/solo/types';
import { useAppDispatch } from '@/hooks/useAppStore';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { useServices } from '@/hooks/useServices';
import { runSoloSession, type SoloRunner } from '@/store/solo/runSoloSession';
import { useCreateSoloSessionMutation } from '@/store/solo/soloApi';

const CANCEL_COMMAND: SoloCommand = { type: 'cancel', reason: 'user' };

type SoloSessionControls = {
  /** Null until a session starts. */
  state: SoloState | null;
  isStarting: boolean;
  startSession(plan: SoloPlan): Promise<void>;
  sendCommand(command: SoloCommand): void;
};

function isCancelledWithoutClips({ stage, cancelReason, completedClips }: SoloState): boolean {
  return stage.phase === 'cancelled' && cancelReason === 'user' && completedClips === 0;
}

/** Runs a session on the calling screen. Going back cancels it, and its end opens the result. */
export function useSoloSession(): SoloSessionControls {
  const { notifications } = useServices();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const [createSoloSession] = useCreateSoloSessionMutation();
  const runnerRef = useRef<SoloRunner | null>(null);
  const [run, setRun] = useState<{ sessionId: string; state: SoloState } | null>(null);
  const endedSessionId = run && hasEnded(run.state.stage) ? run.sessionId : null;

  const [startSession, isStarting] = useExclusiveAction(async (plan: SoloPlan) => {
    // On Android the prompt counts as the background, so it must close before the session starts.
    await notifications.requestPermission().catch(console.warn);
    const { data: soloSession } = await createSoloSession(plan);
    if (!soloSession || !navigation.isFocused()) return;
    runnerRef.current = dispatch(
      runSoloSession(soloSession.id, plan, (state) =>
        setRun(isCancelledWithoutClips(state) ? null : { sessionId: soloSession.id, state }),
      ),
    );
  });

  const sendCommand = useCallback(
    (command: SoloCommand) => runnerRef.current?.sendCommand(command),
    [],
  );

  usePreventRemove(run !== null && endedSessionId === null, () => sendCommand(CANCEL_COMMAND));
  useEffect(() => () => sendCommand(CANCEL_COMMAND), [sendCommand]);

  useFocusEffect(
    useCallback(() => {
      if (endedSessionId) router.replace(`/solo/${endedSessionId}`);
    }, [endedSessionId]),
  );

  return { state: run?.state ?? null, isStarting, startSession, sendCommand };
}
