import { type ReactNode, useState } from 'react';

import { BACKUP_UNAVAILABLE_MESSAGE } from '@/components/backup/backupMessages';
import { RecoveryCodeForm } from '@/components/backup/RecoveryCodeForm';
import { RestorePreview } from '@/components/backup/RestorePreview';
import { RestoreProgress } from '@/components/backup/RestoreProgress';
import { ErrorState } from '@/components/ui/ErrorState';
import { LoadingState } from '@/components/ui/LoadingState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { StateMessage } from '@/components/ui/StateMessage';
import type { RestorePlan } from '@/domain/backup/restore';
import { useBackButton } from '@/hooks/useBackButton';
import { useGoBack } from '@/hooks/useGoBack';
import { useServices } from '@/hooks/useServices';
import { useListDownloadsQuery } from '@/store/restore/restoreApi';

export function RestoreScreen(): ReactNode {
  const { server } = useServices();
  const goBack = useGoBack('/settings');
  const { data: downloads, error, refetch } = useListDownloadsQuery();
  const [code, setCode] = useState('');
  const [plan, setPlan] = useState<RestorePlan | null>(null);
  const isPreviewOpen = plan !== null && downloads?.length === 0;
  const closePreview = (): void => setPlan(null);
  useBackButton(closePreview, isPreviewOpen);

  function renderContent(): ReactNode {
    if (server.baseUrl === null) {
      return (
        <StateMessage
          icon="cloud-offline"
          title="Restore is unavailable"
          message={BACKUP_UNAVAILABLE_MESSAGE}
        />
      );
    }
    if (error) return <ErrorState title="Could not open Restore" error={error} onRetry={refetch} />;
    if (!downloads) return <LoadingState />;
    if (downloads.length > 0) return <RestoreProgress downloads={downloads} />;
    if (plan) return <RestorePreview plan={plan} onCancel={closePreview} />;
    return <RecoveryCodeForm code={code} onChangeCode={setCode} onPlan={setPlan} />;
  }

  return (
    <Screen hasGlow>
      <ScreenHeader title="Restore videos" onBack={isPreviewOpen ? closePreview : goBack} />
      {renderContent()}
    </Screen>
  );
}
