import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { formatCount } from '@/domain/format/formatQuantity';
import {
  countUnassignedLaps,
  hasAmbiguousLaps,
  type VideoResultSource,
} from '@/domain/results/videoResults';
import { useDialogs } from '@/hooks/useDialogs';
import { radii, spacing } from '@/theme';

import { createLapOwnerMenu } from './createLapOwnerMenu';
import { Chip } from '../ui/Chip';
import { ListGroup } from '../ui/ListGroup';
import { ListRow } from '../ui/ListRow';
import { Notice } from '../ui/Notice';

type LapAssignmentProps = { source: VideoResultSource; onSelectOwner(lapOwnerId: string): void };

/** Asks whose the unlabeled laps are, and warns of laps that will be in no row. */
export function LapAssignment({ source, onSelectOwner }: LapAssignmentProps): ReactNode {
  const { showMenu } = useDialogs();
  const menu = createLapOwnerMenu(source, onSelectOwner);
  const ownerName = menu.items.find(({ isSelected }) => isSelected)?.label;
  const unassignedCount = countUnassignedLaps(source);

  return (
    <>
      {hasAmbiguousLaps(source.markers) && (
        <ListGroup style={styles.item}>
          <ListRow
            title="Whose laps?"
            icon="repeat"
            trailing={
              <Chip
                label={ownerName ?? 'Choose'}
                aria-label={`Whose laps: ${ownerName ?? 'not chosen'}`}
                hasMenu
                isSelected={ownerName === undefined}
                testID="lap-owner"
                style={styles.chip}
                onPress={() => showMenu(menu)}
              />
            }
          />
        </ListGroup>
      )}
      {unassignedCount > 0 && (
        <Notice
          kind="warning"
          message={`${formatCount(unassignedCount, 'lap')} won’t be saved. A lap needs a later finish with the same name.`}
          style={styles.item}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  item: { marginTop: spacing.md, borderRadius: radii.control },
  chip: { maxWidth: '50%' },
});
