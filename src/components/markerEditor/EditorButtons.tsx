import type { ReactNode } from 'react';

import { useMarkerEditsContext } from './MarkerEditsContext';
import { useVideoMenu } from './useVideoMenu';
import { VideoToolButton } from '../player/VideoToolButton';
import { IconButton } from '../ui/IconButton';

/** Undo and the video's menu, in the header or over the video. */
export function EditorButtons({ isOverVideo = false }: { isOverVideo?: boolean }): ReactNode {
  const { edits } = useMarkerEditsContext();
  const showVideoMenu = useVideoMenu();
  const ButtonComponent = isOverVideo ? VideoToolButton : IconButton;
  return (
    <>
      <ButtonComponent
        icon="arrow-undo-outline"
        label="Undo last change"
        testID="undo-mark"
        disabled={!edits.canUndo}
        onPress={() => edits.undoLastChange()}
      />
      <ButtonComponent
        icon="ellipsis-horizontal"
        label="Video options"
        testID="video-options"
        onPress={showVideoMenu}
      />
    </>
  );
}
