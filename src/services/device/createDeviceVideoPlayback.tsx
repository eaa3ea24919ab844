import { createVideoPlayer, VideoView } from 'expo-video';
import { Platform, StyleSheet } from 'react-native';

import type { VideoPlayback, VideoPlayer, VideoPlayerOptions } from '../VideoPlayback';

const TIME_UPDATE_INTERVAL_SEC = 1 / 30;
/** `playing` is also false for a moment after a seek, so only a longer stop is an interruption. */
const INTERRUPTION_TIMEOUT_MS = 500;
const DURATION_POLL_INTERVAL_MS = 100;

function createPlayer(options: VideoPlayerOptions): VideoPlayer {
  // Android would otherwise limit the whole display to the clip's frame rate.
  const player = createVideoPlayer({ uri: options.uri }, { videoChangeFrameRateStrategy: 'off' });
  player.muted = options.isMuted;
  player.allowsExternalPlayback = false;

  let isReady = false;
  let hasPlayedSinceSeek = false;
  let interruptionTimer: ReturnType<typeof setTimeout> | undefined;
  let durationTimer: ReturnType<typeof setInterval> | undefined;

  function seekTo(timeMs: number): void {
    clearInterval(durationTimer);
    // ExoPlayer ignores a seek to its current millisecond, although playback has already sent up to
    // 50 ms of later frames to the screen. Of two different targets, the second is always applied.
    if (hasPlayedSinceSeek && Platform.OS === 'android') player.currentTime = (timeMs + 1) / 1000;
    hasPlayedSinceSeek = false;

    const { duration } = player;
    player.currentTime = timeMs / 1000;
    if (timeMs / 1000 <= duration) return;
    // The seek was clamped, because the file's header omits the last frame from the duration.
    // A player that corrects the duration after reading that frame sends no event.
    durationTimer = setInterval(() => {
      if (player.duration > duration) seekTo(timeMs);
    }, DURATION_POLL_INTERVAL_MS);
  }

  const subscriptions = [
    player.addListener('statusChange', ({ status }) => {
      if (status === 'error') options.onError();
      // Android reports readyToPlay again after every seek.
      if (status === 'readyToPlay' && !isReady) {
        isReady = true;
        options.onReady();
      }
    }),
    player.addListener('timeUpdate', ({ currentTime }) => options.onTimeUpdate(currentTime * 1000)),
    player.addListener('playToEnd', () => options.onEnd()),
    player.addListener('playingChange', ({ isPlaying }) => {
      clearTimeout(interruptionTimer);
      if (isPlaying) return;
      interruptionTimer = setTimeout(() => {
        if (!player.playing && player.status !== 'loading') options.onInterruption();
      }, INTERRUPTION_TIMEOUT_MS);
    }),
  ];

  return {
    view: (
      <VideoView
        player={player}
        nativeControls={false}
        allowsVideoFrameAnalysis={false}
        playsInline
        contentFit="contain"
        // A SurfaceView can be neither scaled nor clipped.
        surfaceType="textureView"
        style={styles.video}
      />
    ),
    getTimeMs: () => player.currentTime * 1000,
    seekTo,
    play(rate) {
      clearInterval(durationTimer);
      clearTimeout(interruptionTimer);
      hasPlayedSinceSeek = true;
      // Setting playbackRate starts a paused iOS player, so it is set only here.
      player.playbackRate = rate;
      // iOS measures the interval in file time, and Android in wall time.
      player.timeUpdateEventInterval =
        TIME_UPDATE_INTERVAL_SEC * (Platform.OS === 'ios' ? rate : 1);
      player.play();
    },
    pause() {
      player.pause();
      player.timeUpdateEventInterval = 0;
    },
    setScrubbing(isEnabled) {
      player.scrubbingModeOptions = { scrubbingModeEnabled: isEnabled };
    },
    release() {
      clearInterval(durationTimer);
      clearTimeout(interruptionTimer);
      subscriptions.forEach((subscription) => subscription.remove());
      player.release();
    },
  };
}

export function createDeviceVideoPlayback(): VideoPlayback {
  return {
    seekRule: Platform.OS === 'android' ? 'firstAtOrAfter' : 'lastAtOrBefore',
    createPlayer,
  };
}

const styles = StyleSheet.create({ video: { width: '100%', height: '100%' } });
