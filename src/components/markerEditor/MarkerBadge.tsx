import { type ReactNode, useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { useTransportState } from '@/components/player/useTransportState';
import { getMarkerTimeMs } from '@/domain/timing/frameTable';

import { useEditorContext } from './EditorContext';
import { getMarkerTitle } from './getMarkerTitle';
import { MARKER_APPEARANCES } from './markerAppearances';
import { useMarkerNavigation } from './MarkerNavigationContext';
import { VideoToolButton } from '../player/VideoToolButton';

/** Names the newest marker on the paused frame, if there is one, and opens it for editing. */
export function MarkerBadge(): ReactNode {
  const { markers, finishResults, lapResults, player } = useEditorContext();
  const { openMarkerPanel } = useMarkerNavigation();
  const markersByTimeMs = useMemo(
    () => new Map(markers.map((marker) => [marker.timeMs, marker])),
    [markers],
  );
  const marker = useTransportState(player, (state) =>
    state.isPlaying
      ? undefined
      : markersByTimeMs.get(getMarkerTimeMs(player.frameTable, state.frameIndex)),
  );
  if (!marker) return null;

  const title = getMarkerTitle(marker, finishResults, lapResults);
  const text = marker.label ? `${title} · ${marker.label}` : title;
  const { icon, color } = MARKER_APPEARANCES[marker.kind];
  return (
    <VideoToolButton
      icon={icon}
      iconColor={color}
      text={text}
      label={`On this frame: ${text}`}
      testID="marker-badge"
      style={styles.badge}
      onPress={() => openMarkerPanel(marker)}
    />
  );
}

const styles = StyleSheet.create({ badge: { flexShrink: 1 } });
