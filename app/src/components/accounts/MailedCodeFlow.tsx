import { endpoints } from '@lintel/core/contract/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { replaceScreen } from '../../services/navigation';
import { useAuthDraftStore, type CodeScreenName } from '../../stores/auth-draft';
import { CardScreen } from '../layout/CardScreen';
import { Button } from '../ui/Button';
import { Row } from '../ui/Stack';
import { SubmitButton } from '../ui/SubmitButton';
import { EmailField } from './AccountFields';
import { ResendCodeButton } from './ResendCodeButton';

interface MailedCodeFlowProps {
  screenName: CodeScreenName;
  title: string;
  explanation?: string;
  /** Shown beside "Back to sign in". */
  footerAction?: ReactNode;
  requestCode(email: string): Promise<void>;
  renderCodeForm(email: string): ReactNode;
}

/** Asks for an address, mails a code to it, then shows the form that takes the code. */
export function MailedCodeFlow({
  screenName,
  title,
  explanation,
  footerAction,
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
          : (explanation ?? t('accounts.code.explanation'))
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
          <SubmitButton form={emailForm} label={t('accounts.code.request')} />
        </>
      )}
      <Row gap="none" justify="center" wraps>
        <Button
          variant="plain"
          isSmall
          label={t('accounts.backToSignIn')}
          onPress={() => replaceScreen('SignIn')}
        />
        {footerAction}
      </Row>
    </CardScreen>
  );
}
