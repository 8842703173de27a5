import { REPORT_REASONS, type ReportReason } from '@lintel/core/rules/chat-rules';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { reportMessage } from '../../services/chat/moderation';
import { showToast } from '../../stores/toast';
import { Button } from '../ui/Button';
import { ChipGroup } from '../ui/ChipGroup';
import { Sheet } from '../ui/Sheet';
import { Column } from '../ui/Stack';
import { Text } from '../ui/Text';
import type { MessageSheetProps } from './ModerationSheets';

export function ReportMessageSheet({ message, onClose }: MessageSheetProps): ReactNode {
  const { t } = useTranslation();
  const [selectedReason, setSelectedReason] = useState<ReportReason>('inappropriate');
  const report = useAction(async () => {
    await reportMessage(message, selectedReason);
    showToast(t('chat.report.done'));
    onClose();
  });

  return (
    <Sheet title={t('chat.report.label')} onClose={onClose}>
      <Text color="secondary">{t('chat.report.explanation')}</Text>
      <Column gap="xs">
        <Text variant="label">{t('chat.report.reason')}</Text>
        <ChipGroup
          label={t('chat.report.reason')}
          options={REPORT_REASONS.map((value) => ({
            value,
            label: t(`chat.report.reasons.${value}`),
          }))}
          value={selectedReason}
          onChange={(reason) => setSelectedReason(reason)}
        />
      </Column>
      <Button label={t('chat.report.submit')} isBusy={report.isPending} onPress={report.run} />
    </Sheet>
  );
}
