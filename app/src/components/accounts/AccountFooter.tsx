import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { useUser } from '../../stores/session';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Stack';
import { Text } from '../ui/Text';
import { SignOutButton } from './SignOutButton';

/** The account's actions on the screens that have no More tab. */
export function AccountFooter(): ReactNode {
  const { t } = useTranslation();
  const { email } = useUser();
  return (
    <Column gap="none">
      <Text variant="detail" isCentered>
        {t('accounts.signedInAs', { email })}
      </Text>
      <Row gap="none" justify="center" wraps>
        <SignOutButton isPlain />
        <Button
          variant="plain"
          isSmall
          label={t('deletion.title')}
          onPress={() => navigateTo('RequestDeletion')}
        />
      </Row>
    </Column>
  );
}
