import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeForm } from '../../components/accounts/CodeForm';
import { MailedCodeFlow } from '../../components/accounts/MailedCodeFlow';
import { requestSignInCode, signInWithCode } from '../../services/accounts';

export function CodeSignInScreen(): ReactNode {
  const { t } = useTranslation();
  return (
    <MailedCodeFlow
      screenName="CodeSignIn"
      title={t('accounts.signIn.withCode')}
      requestCode={requestSignInCode}
      renderCodeForm={(email) => (
        <CodeForm
          submitLabel={t('accounts.signIn.title')}
          onSubmit={(code) => signInWithCode({ email, code })}
        />
      )}
    />
  );
}
