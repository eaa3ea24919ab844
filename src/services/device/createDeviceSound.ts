import { type AudioPlayer, createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { Platform } from 'react-native';

import type { BeepKind, Sound } from '../Sound';

// Otherwise iOS deactivates the audio session, which the camera shares, at the end of each beep.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

function configureAudioMode(): void {
  // On iOS the running camera has set the playAndRecord category, which ignores the silent switch.
  // setAudioModeAsync would call setCategory again, which can interrupt the camera's microphone.
  if (Platform.OS === 'ios') return;
  // By default Android requests audio focus, which would pause the user's music for each beep.
  setAudioModeAsync({ playsInSilentMode: true, interruptionMode: 'mixWithOthers' }).catch(
    console.warn,
  );
}

function createPlayers(): Record<BeepKind, AudioPlayer> {
  configureAudioMode();
  return {
    countdown: createAudioPlayer(require('@assets/sounds/countdown_beep.wav'), PLAYER_OPTIONS),
    start: createAudioPlayer(require('@assets/sounds/start_beep.wav'), PLAYER_OPTIONS),
  };
}

export function createDeviceSound(): Sound {
  let players: Record<BeepKind, AudioPlayer> | undefined;

  function loadPlayers(): Record<BeepKind, AudioPlayer> {
    players ??= createPlayers();
    return players;
  }

  return {
    loadBeeps: loadPlayers,
    playBeep(kind) {
      const player = loadPlayers()[kind];
      player
        .seekTo(0)
        .then(() => player.play())
        .catch(console.warn);
    },
  };
}
