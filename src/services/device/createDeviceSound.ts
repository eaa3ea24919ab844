import { type AudioPlayer, createAudioPlayer } from 'expo-audio';

import type { BeepKind, Sound } from '../Sound';

// Otherwise iOS deactivates the audio session, which the camera shares, at the end of each beep.
const PLAYER_OPTIONS = { keepAudioSessionActive: true };

/**
 * Does not call setAudioModeAsync. On iOS the running camera sets the playAndRecord category,
 * which ignores the silent switch, and another setCategory call can interrupt its microphone.
 * On Android the default mode plays in silent mode.
 */
export function createDeviceSound(): Sound {
  let players: Record<BeepKind, AudioPlayer> | undefined;

  function loadPlayers(): Record<BeepKind, AudioPlayer> {
    players ??= {
      countdown: createAudioPlayer(require('@assets/sounds/countdown_beep.wav'), PLAYER_OPTIONS),
      start: createAudioPlayer(require('@assets/sounds/start_beep.wav'), PLAYER_OPTIONS),
    };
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
