import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { useTransportState } from '@/components/player/useTransportState';
import { BottomSheet } from '@/components/ui/BottomSheet';
import { Chip } from '@/components/ui/Chip';
import { ListGroup } from '@/components/ui/ListGroup';
import { ListRow } from '@/components/ui/ListRow';
import { TextField } from '@/components/ui/TextField';
import { formatGap, formatTime } from '@/domain/format/formatTime';
import { normalizeName, validateOptionalName } from '@/domain/names';
import { getMarkerTimeMs } from '@/domain/timing/frameTable';
import { calculateElapsedMs } from '@/domain/timing/results';
import type { Marker } from '@/domain/timing/types';
import { useDialogs } from '@/hooks/useDialogs';
import { useExclusiveAction } from '@/hooks/useExclusiveAction';
import { spacing } from '@/theme';

import { useEditorContext } from './EditorContext';
import { getMarkerTitle } from './getMarkerTitle';
import { LabelSuggestions } from './LabelSuggestions';
import type { MarkerEdits } from './useMarkerEdits';

type MarkerSheetProps = { marker: Marker; edits: MarkerEdits; onClose(): void };

/** Renames, moves or deletes a marker. Every way of leaving the panel saves a typed label. */
export function MarkerPanel({ marker, edits, onClose }: MarkerSheetProps): ReactNode {
  const { video, markers, start, finishResults, lapResults, player } = useEditorContext();
  const { showConfirmation } = useDialogs();
  const frameIndex = useTransportState(player, (state) => state.frameIndex);
  const savedLabel = marker.label ?? '';
  const [text, setText] = useState(savedLabel);
  const isEdited = normalizeName(text) !== savedLabel;

  async function saveLabel(label: string): Promise<boolean> {
    if (normalizeName(label) === savedLabel) return true;
    return validateOptionalName(label) === null && edits.renameMarker(marker, label);
  }

  const [submitLabel] = useExclusiveAction(
    async (label: string, nextEdit?: (marker: Marker) => Promise<void>) => {
      if (!(await saveLabel(label))) return;
      onClose();
      await nextEdit?.(marker);
    },
  );

  const [dismissPanel] = useExclusiveAction(async () => {
    const canClose =
      (await saveLabel(text)) ||
      (await showConfirmation({
        title: 'Discard this name?',
        message: 'It could not be saved.',
        confirmLabel: 'Discard',
        cancelLabel: 'Keep editing',
        isDestructive: true,
      }));
    if (canClose) onClose();
  });

  const { slowMotionFactor } = video;
  const currentTimeMs = getMarkerTimeMs(player.frameTable, frameIndex);
  const elapsedMs = calculateElapsedMs(marker.timeMs, start?.timeMs ?? 0, slowMotionFactor);
  const offsetMs = calculateElapsedMs(currentTimeMs, marker.timeMs, slowMotionFactor);
  const isOnCurrentFrame = currentTimeMs === marker.timeMs;
  const isRequiredStart = marker.kind === 'start' && markers.length > 1;
  const title = getMarkerTitle(marker, finishResults, lapResults);

  return (
    <BottomSheet
      title={marker.kind === 'start' ? title : `${title} · ${formatTime(elapsedMs)}`}
      testID="marker-sheet"
      onClose={dismissPanel}
    >
      <View style={styles.content}>
        {marker.kind !== 'start' && (
          <>
            <TextField
              label="Athlete name"
              isLabelHidden
              icon="person-outline"
              placeholder="Athlete name"
              testID="marker-label"
              value={text}
              errorMessage={validateOptionalName(text)}
              autoFocus={isOnCurrentFrame && savedLabel === ''}
              autoCapitalize="words"
              autoCorrect={false}
              returnKeyType="done"
              trailing={
                isEdited && <Chip label="Save" isSelected onPress={() => submitLabel(text)} />
              }
              onChangeText={setText}
              onSubmitEditing={() => submitLabel(text)}
            />
            <LabelSuggestions marker={marker} query={isEdited ? text : ''} onSelect={submitLabel} />
          </>
        )}
        <ListGroup>
          <ListRow
            title="Move to current frame"
            description={
              isOnCurrentFrame
                ? 'Step to another frame first'
                : `Frame ${frameIndex} (${formatGap(offsetMs)})`
            }
            icon="locate-outline"
            trailing={null}
            disabled={isOnCurrentFrame}
            onPress={() => submitLabel(text, edits.moveMarkerToCurrentFrame)}
          />
          <ListRow
            title="Delete mark"
            description={isRequiredStart ? 'Laps and finishes need a start' : undefined}
            icon="trash-outline"
            color="error"
            trailing={null}
            disabled={isRequiredStart}
            onPress={() => submitLabel(text, edits.deleteMarker)}
          />
        </ListGroup>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({ content: { gap: spacing.sm } });
