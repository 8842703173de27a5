import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { navigateTo } from '../../services/navigation';
import { MainActionButton } from '../layout/HeaderActions';

export function NewMessageButton(): ReactNode {
  const { t } = useTranslation();
  return (
    <MainActionButton
      icon="create-outline"
      label={t('chat.directory.title')}
      onPress={() => navigateTo('Directory')}
    />
  );
}
