import type { ReactNode } from 'react';

import { useMarkerEditsContext } from './MarkerEditsContext';
import { useVideoMenu } from './useVideoMenu';
import { IconButton } from '../ui/IconButton';

/** Undo and the video's menu, in the header or over the video. */
export function EditorButtons({ variant }: { variant: 'plain' | 'overlay' }): ReactNode {
  const { edits } = useMarkerEditsContext();
  const showVideoMenu = useVideoMenu();
  return (
    <>
      <IconButton
        icon="arrow-undo-outline"
        label="Undo last change"
        variant={variant}
        testID="undo-mark"
        disabled={!edits.canUndo}
        onPress={() => edits.undoLastChange()}
      />
      <IconButton
        icon="ellipsis-horizontal"
        label="Video options"
        variant={variant}
        testID="video-options"
        onPress={showVideoMenu}
      />
    </>
  );
}
