import type { HelpStatus } from '@lintel/core/rules/help-status';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Tone } from '../../theme/colors';
import { Pill } from '../ui/Pill';

const STATUS_TONES: Record<HelpStatus, Tone> = {
  open: 'info',
  in_progress: 'warning',
  resolved: 'success',
  closed: 'neutral',
};

export function HelpStatusPill({ status }: { status: HelpStatus }): ReactNode {
  const { t } = useTranslation();
  return <Pill tone={STATUS_TONES[status]} label={t(`help.statuses.${status}`)} />;
}
