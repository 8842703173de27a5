import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../ui/Button';
import { DiscardItemSheet } from './DiscardItemSheet';

export function DiscardItemButton({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        isSmall
        variant="outline"
        label={t('outbox.discard.label')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && <DiscardItemSheet itemId={itemId} onClose={() => setIsConfirming(false)} />}
    </>
  );
}
