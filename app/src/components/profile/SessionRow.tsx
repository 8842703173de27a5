import type { Session } from '@lintel/core/contract/account-security';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { endSession } from '../../services/account-security';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { formatDateInZone, formatTime } from '../../utils/format-time';
import { ConfirmIconButton } from '../layout/ConfirmButton';
import { IconTile } from '../ui/IconTile';
import { GroupRow } from '../ui/RowGroup';

const ICON_BY_DEVICE_TYPE = { phone: 'phone-portrait-outline', browser: 'globe-outline' } as const;

export function SessionRow({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const { device, isCurrent } = session;
  const name = device?.name ?? t('devices.unknown');
  const instant = new Date(isCurrent ? session.createdAt : session.refreshedAt);

  async function signOutDevice(): Promise<void> {
    await endSession(session.id);
    showToast(t('devices.signOutOne.done', { name }));
  }

  return (
    <>
      <GroupRow
        leading={
          <IconTile
            icon={device ? ICON_BY_DEVICE_TYPE[device.type] : 'help-outline'}
            tone={isCurrent ? 'success' : 'neutral'}
          />
        }
        title={name}
        detail={t(isCurrent ? 'devices.signedIn' : 'devices.lastActive', {
          date: formatDateInZone(instant, timezone, 'shortDate'),
          time: formatTime(instant, timezone),
        })}
        trailing={
          !isCurrent && (
            <ConfirmIconButton
              icon="log-out-outline"
              label={t('devices.signOutOne.label', { name })}
              confirmation={{
                title: t('devices.signOutOne.title', { name }),
                message: t('devices.signOutOne.message'),
                confirmLabel: t('accounts.signOut.label'),
              }}
              onConfirm={signOutDevice}
            />
          )
        }
      />
    </>
  );
}
