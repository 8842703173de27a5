import { endpoints } from '@lintel/core/contract/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { goBack } from '../../services/navigation';
import { useAuthDraftStore } from '../../stores/auth-draft';
import { CardScreen } from '../layout/CardScreen';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { EmailField } from './AccountFields';
import { ResendCodeButton } from './ResendCodeButton';

interface MailedCodeFlowProps {
  screenName: 'CodeSignIn' | 'ResetPassword';
  title: string;
  requestCode(email: string): Promise<void>;
  renderCodeForm(email: string): ReactNode;
}

/** Asks for an address, mails a code to it, then shows the form that takes the code. */
export function MailedCodeFlow({
  screenName,
  title,
  requestCode,
  renderCodeForm,
}: MailedCodeFlowProps): ReactNode {
  const { t } = useTranslation();
  const { email, codeSentFor } = useAuthDraftStore();
  const isCodeSent = codeSentFor === screenName;
  const emailForm = useSchemaForm({
    schema: endpoints.requestSignInCode.input,
    defaultValues: { email },
    onSubmit: async (values) => {
      await requestCode(values.email);
      useAuthDraftStore.setState({ email: values.email, codeSentFor: screenName });
    },
  });

  return (
    <CardScreen
      icon={isCodeSent ? 'mail-unread-outline' : 'key-outline'}
      title={title}
      subtitle={
        isCodeSent
          ? t(`accounts.code.sent.${screenName}`, { email })
          : t('accounts.code.explanation')
      }
    >
      {isCodeSent ? (
        <>
          {renderCodeForm(email)}
          <ResendCodeButton requestCode={() => requestCode(email)} />
        </>
      ) : (
        <>
          <EmailField form={emailForm} name="email" autoFocus />
          <Banner tone="danger" text={emailForm.errorMessage} />
          <Button
            label={t('accounts.code.request')}
            isBusy={emailForm.isSubmitting}
            onPress={emailForm.submit}
          />
        </>
      )}
      <Button
        variant="plain"
        isSmall
        label={t('accounts.backToSignIn')}
        onPress={() => goBack('SignIn')}
      />
    </CardScreen>
  );
}
