import type { Session } from '@lintel/core/contract/account-security';
import { getLocalDate } from '@lintel/core/rules/building-time';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useAction } from '../../hooks/useAction';
import { endSession } from '../../services/account-security';
import { useBuilding } from '../../stores/building';
import { showToast } from '../../stores/toast';
import { formatDate, formatTime } from '../../utils/format-time';
import { ConfirmSheet } from '../ui/ConfirmSheet';
import { IconButton } from '../ui/IconButton';
import { IconTile } from '../ui/IconTile';
import { GroupRow } from '../ui/RowGroup';

const ICON_BY_DEVICE_TYPE = { phone: 'phone-portrait-outline', browser: 'globe-outline' } as const;

export function SessionRow({ session }: { session: Session }): ReactNode {
  const { t } = useTranslation();
  const { timezone } = useBuilding();
  const [isConfirming, setIsConfirming] = useState(false);
  const { device, isCurrent } = session;
  const name = device?.name ?? t('devices.unknown');
  const instant = new Date(isCurrent ? session.createdAt : session.refreshedAt);
  const signOut = useAction(async () => {
    await endSession(session.id);
    showToast(t('devices.signOutOne.done', { name }));
  });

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
          date: formatDate(getLocalDate(instant, timezone), 'shortDate'),
          time: formatTime(instant, timezone),
        })}
        trailing={
          !isCurrent && (
            <IconButton
              icon="log-out-outline"
              label={t('devices.signOutOne.label', { name })}
              onPress={() => setIsConfirming(true)}
            />
          )
        }
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('devices.signOutOne.title', { name })}
          message={t('devices.signOutOne.message')}
          confirmLabel={t('accounts.signOut.label')}
          isBusy={signOut.isPending}
          onConfirm={signOut.run}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
