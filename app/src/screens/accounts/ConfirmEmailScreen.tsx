import { VERIFICATION_CODE_TTL_MINUTES } from '@lintel/core/contract/accounts';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../components/accounts/CodeForm';
import { ResendCodeButton } from '../../components/accounts/ResendCodeButton';
import { CardScreen } from '../../components/layout/CardScreen';
import { Button } from '../../components/ui/Button';
import { confirmEmail, requestEmailConfirmation } from '../../services/accounts';
import { goBack } from '../../services/navigation';
import { useUser } from '../../stores/session';
import { showToast } from '../../stores/toast';

export function ConfirmEmailScreen(): ReactNode {
  const { t } = useTranslation();
  const { email, emailConfirmed } = useUser();

  async function submitCode(code: string): Promise<void> {
    await confirmEmail({ code });
    showToast(t('accounts.confirm.done'));
    goBack('BuildingChoice');
  }

  return (
    <CardScreen
      icon="mail-unread-outline"
      title={t('accounts.confirm.title')}
      subtitle={
        emailConfirmed
          ? t('accounts.confirm.done')
          : t('accounts.confirm.subtitle', { email, minutes: VERIFICATION_CODE_TTL_MINUTES })
      }
    >
      {!emailConfirmed && (
        <>
          <CodeForm submitLabel={t('common.confirm')} onSubmit={submitCode} />
          <ResendCodeButton requestCode={requestEmailConfirmation} />
        </>
      )}
      <Button
        variant="plain"
        isSmall
        label={t('common.back')}
        onPress={() => goBack('BuildingChoice')}
      />
    </CardScreen>
  );
}
