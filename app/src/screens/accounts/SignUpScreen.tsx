import { endpoints } from '@lintel/core/contract/api';
import { nameSchema } from '@lintel/core/contract/schemas';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EmailField, NameField, PasswordField } from '../../components/accounts/AccountFields';
import { CardScreen } from '../../components/layout/CardScreen';
import { Row } from '../../components/ui/Stack';
import { SubmitButton } from '../../components/ui/SubmitButton';
import { Text } from '../../components/ui/Text';
import { TextLink } from '../../components/ui/TextLink';
import { useSchemaForm } from '../../hooks/useSchemaForm';
import { signUp } from '../../services/accounts';
import { goBack } from '../../services/navigation';
import { useAuthDraftStore } from '../../stores/auth-draft';
import { useHasDeferredInvite } from '../../stores/deferred-link';

const signUpSchema = endpoints.signUp.input.extend({ displayName: nameSchema });

export function SignUpScreen(): ReactNode {
  const { t } = useTranslation();
  const email = useAuthDraftStore((draft) => draft.email);
  const isInvited = useHasDeferredInvite();
  const form = useSchemaForm({
    schema: signUpSchema,
    defaultValues: { displayName: '', email, password: '' },
    fieldErrors: { email_taken: { field: 'email' } },
    onSubmit: signUp,
  });

  return (
    <CardScreen
      icon="person-add-outline"
      title={t('accounts.signUp.title')}
      subtitle={t(isInvited ? 'accounts.signUp.invited' : 'accounts.signUp.subtitle')}
    >
      <NameField
        form={form}
        name="displayName"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('email')}
      />
      <EmailField
        form={form}
        name="email"
        enterKeyHint="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('password')}
      />
      <PasswordField form={form} name="password" isNew />
      <SubmitButton form={form} label={t('accounts.signUp.submit')} />
      <Row gap="xs" justify="center" wraps>
        <Text variant="detail">{t('accounts.signUp.haveAccount')}</Text>
        <TextLink label={t('accounts.signIn.title')} onPress={() => goBack('SignIn')} />
      </Row>
    </CardScreen>
  );
}
