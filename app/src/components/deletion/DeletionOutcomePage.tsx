import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { replaceScreen } from '../../services/navigation';
import { clearDeletionOutcome, type DeletionOutcome } from '../../stores/deletion';
import { formatDeviceDate } from '../../utils/format-device-time';
import { CardScreen } from '../layout/CardScreen';
import { Button } from '../ui/Button';
import { DeletionTimeline } from './DeletionTimeline';

/** What a person sees once their request has signed them out. */
export function DeletionOutcomePage({ kind, request }: DeletionOutcome): ReactNode {
  const { t } = useTranslation();
  const eraseAt = new Date(request.eraseAt);

  function closePage(): void {
    replaceScreen('SignIn');
    clearDeletionOutcome();
  }

  return (
    <CardScreen
      icon="checkmark-circle-outline"
      tone="success"
      title={t(`deletion.${kind}.title`)}
      subtitle={t(`deletion.${kind}.subtitle`, { date: formatDeviceDate(eraseAt, 'longDate') })}
    >
      <DeletionTimeline
        requestedAt={new Date(request.deletionRequestedAt)}
        eraseAt={eraseAt}
        isErasing={kind === 'erasing'}
      />
      <Button label={t('common.done')} onPress={closePage} />
    </CardScreen>
  );
}
