import { COUNTDOWN_SEC, isRecordingStep, type SoloStage } from '@/domain/solo/soloState';
import type { Services } from '@/services/Services';

/** Plays the beep and the haptic that belong to the change from `previousStage` to `stage`. */
export function playSoloCue(
  { haptics, sound }: Services,
  previousStage: SoloStage,
  stage: SoloStage,
): void {
  if (stage.phase === 'countdown') {
    const isSameSecond =
      previousStage.phase === 'countdown' && previousStage.remainingSec === stage.remainingSec;
    if (isSameSecond || stage.remainingSec > COUNTDOWN_SEC) return;
    sound.playBeep('countdown');
    haptics.playFeedback('impact');
  } else if (isRecordingStep(stage, 'capturing')) {
    // A haptic here would shake the first frames of the clip.
    sound.playBeep('start');
  } else if (stage.phase === 'done') {
    haptics.playFeedback('success');
  }
}
