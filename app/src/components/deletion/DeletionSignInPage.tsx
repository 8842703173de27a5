import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { requestDeletionCode, signInWithDeletionCode } from '../../services/deletion';
import { navigateTo } from '../../services/navigation';
import { CodeForm } from '../accounts/CodeForm';
import { MailedCodeFlow } from '../accounts/MailedCodeFlow';
import { Button } from '../ui/Button';

/** Lets a signed-out visitor prove their address, with no password and no installed app. */
export function DeletionSignInPage(): ReactNode {
  const { t } = useTranslation();
  return (
    <MailedCodeFlow
      screenName="RequestDeletion"
      title={t('deletion.title')}
      explanation={t('deletion.publicPage.explanation')}
      requestCode={requestDeletionCode}
      renderCodeForm={(email) => (
        <CodeForm
          submitLabel={t('deletion.publicPage.submit')}
          onSubmit={(code) => signInWithDeletionCode({ email, code })}
        />
      )}
      footerAction={
        <Button
          variant="plain"
          isSmall
          label={t('privacy.title')}
          onPress={() => navigateTo('Privacy')}
        />
      }
    />
  );
}
