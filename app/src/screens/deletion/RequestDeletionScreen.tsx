import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { DeletionForm } from '../../components/deletion/DeletionForm';
import { DeletionOutcomePage } from '../../components/deletion/DeletionOutcomePage';
import { DeletionSignInPage } from '../../components/deletion/DeletionSignInPage';
import { CardScreen } from '../../components/layout/CardScreen';
import { QueryContent } from '../../components/layout/QueryContent';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { StandaloneScreen } from '../../components/layout/StandaloneScreen';
import { Skeleton } from '../../components/ui/Skeleton';
import { useAccountScreenName } from '../../hooks/useAccountScreenName';
import { useDeletionPreview } from '../../services/deletion';
import { replaceScreen } from '../../services/navigation';
import { useDeletionStore } from '../../stores/deletion';
import { useSessionStore } from '../../stores/session';

function DeletionPreviewPage({ email }: { email: string }): ReactNode {
  const { t } = useTranslation();
  const preview = useDeletionPreview();
  const parent = useAccountScreenName();
  return (
    <StandaloneScreen isWide>
      <ScreenHeader
        title={t('deletion.title')}
        subtitle={t('deletion.subtitle')}
        offlineMessage={t('deletion.offline')}
        parent={parent}
      />
      <QueryContent query={preview}>
        {(data) => <DeletionForm email={email} preview={data} />}
      </QueryContent>
    </StandaloneScreen>
  );
}

/** Stays open from a visitor's sign-in, through the preview, to the sign-out that follows it. */
export function RequestDeletionScreen(): ReactNode {
  const { t } = useTranslation();
  const user = useSessionStore((state) => state.user);
  const { isSending, outcome } = useDeletionStore();
  const hasEarlierRequest = Boolean(user?.deletionRequestedAt) && !outcome;

  useEffect(() => {
    if (hasEarlierRequest) replaceScreen('PendingDeletion');
  }, [hasEarlierRequest]);

  if (outcome) return <DeletionOutcomePage {...outcome} />;
  if (user && !hasEarlierRequest) return <DeletionPreviewPage key={user.id} email={user.email} />;
  if (!user && !isSending) return <DeletionSignInPage />;
  return (
    <CardScreen icon="hourglass-outline" title={t('deletion.title')}>
      <Skeleton />
    </CardScreen>
  );
}
