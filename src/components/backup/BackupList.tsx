import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { RemoteBackup } from '@/domain/backup/types';
import { formatShortDate } from '@/domain/format/formatDate';
import { formatBytes, formatCount } from '@/domain/format/formatQuantity';
import { useTodayStartMs } from '@/hooks/useTodayStartMs';
import { sizes, spacing } from '@/theme';

import { ListRow, type ListRowProps } from '../ui/ListRow';

type BackupListProps<Backup> = {
  backups: readonly Backup[];
  /** Returns the props that show the state of `backup`. */
  getRowProps(backup: Backup): Partial<ListRowProps>;
  header: ReactNode;
  /** The buttons pinned to the bottom. */
  children: ReactNode;
};

function describeBackup({ metadata, sizeBytes }: RemoteBackup, nowMs: number): string {
  if (!metadata) return formatBytes(sizeBytes);
  const marks = formatCount(metadata.markers.length, 'mark');
  return `${formatShortDate(metadata.createdAt, nowMs)} · ${marks} · ${formatBytes(sizeBytes)}`;
}

export function BackupList<Backup extends RemoteBackup>({
  backups,
  getRowProps,
  header,
  children,
}: BackupListProps<Backup>): ReactNode {
  const todayStartMs = useTodayStartMs();
  return (
    <>
      <FlashList
        data={backups}
        keyExtractor={({ videoId }) => videoId}
        ListHeaderComponent={<View style={styles.header}>{header}</View>}
        renderItem={({ item }) => (
          <ListRow
            icon="film-outline"
            title={item.metadata?.title ?? 'Untitled video'}
            description={describeBackup(item, todayStartMs)}
            {...getRowProps(item)}
          />
        )}
        // The header changes its height, and anchoring the first row would scroll it out of view.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={styles.list}
      />
      <View style={styles.footer}>{children}</View>
    </>
  );
}

const styles = StyleSheet.create({
  list: { paddingHorizontal: sizes.screenMargin },
  header: { gap: spacing.md, paddingTop: spacing.md, paddingBottom: spacing.lg },
  footer: { gap: spacing.sm, paddingHorizontal: sizes.screenMargin, paddingVertical: spacing.md },
});
