import { type ReactNode, useEffect, useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { JogControls } from '@/components/player/JogControls';
import { PlayButton } from '@/components/player/PlayButton';
import { ScrubBar } from '@/components/player/ScrubBar';
import type { Transport } from '@/components/player/Transport';
import { useFramePlayer } from '@/components/player/useFramePlayer';
import { useTransportState } from '@/components/player/useTransportState';
import { useVideoZoom } from '@/components/player/useVideoZoom';
import { ZoomableVideo } from '@/components/player/ZoomableVideo';
import { AppText } from '@/components/ui/AppText';
import { Chip } from '@/components/ui/Chip';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import { useBackButton } from '@/hooks/useBackButton';
import { useServices } from '@/hooks/useServices';
import { sizes, spacing } from '@/theme';

import {
  type LoadedClip,
  loadNumberedClip,
  NUMBERED_CLIPS,
  type NumberedClip,
} from './numberedClips';

type ExpectedNumberProps = { transport: Transport; firstNumber: number };

function ExpectedNumber({ transport, firstNumber }: ExpectedNumberProps): ReactNode {
  const frameIndex = useTransportState(transport, (state) => state.frameIndex);
  return (
    <View style={styles.row}>
      <AppText variant="label" color="onSurfaceMuted" style={styles.fill}>
        The picture must show this number after every step, scrub and pause.
      </AppText>
      <AppText variant="timeDisplay" testID="expected-number">
        {firstNumber + frameIndex}
      </AppText>
    </View>
  );
}

function ClipPlayer({ clip }: { clip: LoadedClip }): ReactNode {
  const { path, metadata, firstNumber = 0 } = clip;
  const player = useFramePlayer({ path, frameTable: metadata.frameTimestampsMs, isMuted: true });
  const videoZoom = useVideoZoom(metadata.width / metadata.height);

  return (
    <>
      <ZoomableVideo player={player} videoZoom={videoZoom} style={styles.fill} />
      <View style={styles.controls}>
        <ExpectedNumber transport={player} firstNumber={firstNumber} />
        <View style={styles.row}>
          <PlayButton transport={player} />
          <ScrubBar transport={player} style={styles.fill} />
        </View>
        <JogControls transport={player} />
      </View>
    </>
  );
}

function ClipLoader({ clip }: { clip: NumberedClip }): ReactNode {
  const services = useServices();
  const [loadedClip, setLoadedClip] = useState<LoadedClip | null>(null);
  const [error, setError] = useState<unknown>(null);

  useEffect(() => {
    loadNumberedClip(services, clip).then(setLoadedClip, setError);
  }, [clip, services]);

  if (error)
    return <StateMessage icon="alert-circle" title="Loading failed" message={String(error)} />;
  return loadedClip ? <ClipPlayer clip={loadedClip} /> : <LoadingState />;
}

/** Shows a numbered clip beside the number that it should display, to confirm the seek rule. */
export function FrameAccuracyCheck({ onClose }: { onClose(): void }): ReactNode {
  const { seekRule } = useServices().videoPlayback;
  const [selectedClip, setSelectedClip] = useState(NUMBERED_CLIPS[0]);
  useBackButton(onClose);

  return (
    <View style={StyleSheet.absoluteFill} testID="frame-accuracy-check">
      <Screen>
        <ScreenHeader
          title="Frame accuracy check"
          subtitle={`Seek rule: ${seekRule}`}
          onBack={onClose}
        />
        <ScrollView
          horizontal
          style={styles.clipList}
          contentContainerStyle={styles.clipListContent}
        >
          {NUMBERED_CLIPS.map((clip) => (
            <Chip
              key={clip.name}
              label={clip.name}
              isSelected={clip === selectedClip}
              onPress={() => setSelectedClip(clip)}
            />
          ))}
        </ScrollView>
        <ClipLoader key={selectedClip.name} clip={selectedClip} />
      </Screen>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  controls: { gap: spacing.sm, padding: sizes.screenMargin },
  clipList: { flexGrow: 0 },
  clipListContent: {
    gap: spacing.sm,
    paddingHorizontal: sizes.screenMargin,
    paddingBottom: spacing.sm,
  },
});
