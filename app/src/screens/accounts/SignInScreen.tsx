import { endpoints } from '@lintel/core/contract/api';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, PasswordField } from '../../components/accounts/AccountFields';
import { PrivacyLinks } from '../../components/deletion/PrivacyLinks';
import { CardScreen } from '../../components/layout/CardScreen';
import { Banner } from '../../components/ui/Banner';
import { Button } from '../../components/ui/Button';
import { Column, Row } from '../../components/ui/Stack';
import { Text } from '../../components/ui/Text';
import { TextLink } from '../../components/ui/TextLink';
import { useAction } from '../../hooks/useAction';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { requestSignInCode, signInWithPassword } from '../../services/accounts';
import { navigateTo } from '../../services/navigation';
import { useAuthDraftStore } from '../../stores/auth-draft';
import { useHasDeferredInvite } from '../../stores/deferred-link';

export function SignInScreen(): ReactNode {
  const { t } = useTranslation();
  const isInvited = useHasDeferredInvite();
  const form = useSchemaForm({
    schema: endpoints.signInWithPassword.input,
    defaultValues: { email: '', password: '' },
    fieldErrors: { invalid_credentials: { field: 'password' } },
    onSubmit: signInWithPassword,
  });

  const mailCode = useAction(async () => {
    if (!(await form.trigger('email', { shouldFocus: true }))) return;
    const email = form.getValues('email').trim();
    await requestSignInCode(email);
    useAuthDraftStore.setState({ email, codeSentFor: 'CodeSignIn' });
    navigateTo('CodeSignIn');
  });

  function openWithEmail(screenName: 'SignUp' | 'ResetPassword'): void {
    useAuthDraftStore.setState({ email: form.getValues('email'), codeSentFor: null });
    navigateTo(screenName);
  }

  return (
    <CardScreen
      title={t('common.appName')}
      pageTitle={t('accounts.signIn.title')}
      subtitle={t('common.tagline')}
    >
      {isInvited && (
        <Banner
          tone="info"
          icon="person-add-outline"
          text={t('accounts.signIn.invited')}
          action={{ label: t('accounts.signUp.submit'), onPress: () => openWithEmail('SignUp') }}
        />
      )}
      <EmailField
        form={form}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() =>
          form.getValues('password') ? form.submit() : form.setFocus('password')
        }
      />
      <PasswordField
        form={form}
        name="password"
        labelAction={{
          label: t('accounts.signIn.forgotPassword'),
          onPress: () => openWithEmail('ResetPassword'),
        }}
      />
      <Banner tone="danger" text={form.errorMessage} />
      <Column gap="sm">
        <Button
          label={t('accounts.signIn.title')}
          isBusy={form.isSubmitting}
          onPress={form.submit}
        />
        <Button
          variant="soft"
          label={t('accounts.code.request')}
          isBusy={mailCode.isPending}
          onPress={mailCode.run}
        />
      </Column>
      <Row gap="xs" justify="center" wraps>
        <Text variant="detail">{t('accounts.signIn.newHere')}</Text>
        <TextLink label={t('accounts.signUp.title')} onPress={() => openWithEmail('SignUp')} />
      </Row>
      <PrivacyLinks />
    </CardScreen>
  );
}
