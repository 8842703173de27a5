import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { Button } from '../ui/Button';

export function NewMessageButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <Button
      isSmall
      icon="create-outline"
      label={t('chat.directory.title')}
      onPress={() => navigateTo('Directory')}
    />
  );
}
