import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from './ConfirmSheet';
import { Overlay, type OverlayProps } from './overlay/Overlay';

interface SheetProps extends Omit<OverlayProps, 'canSwipeToClose'> {
  /** Closing then asks first. */
  hasUnsavedChanges?: boolean;
}

/** A bottom sheet on phones and a dialog on wider screens. It is open while it is mounted. */
export function Sheet({ hasUnsavedChanges, onClose, children, ...header }: SheetProps): ReactNode {
  const { t } = useTranslation();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <Overlay
      {...header}
      canSwipeToClose={!hasUnsavedChanges}
      onClose={hasUnsavedChanges ? () => setIsConfirmingDiscard(true) : onClose}
    >
      {children}
      {isConfirmingDiscard && (
        <ConfirmSheet
          title={t('common.discard.title')}
          message={t('common.discard.message')}
          confirmLabel={t('common.discard.confirm')}
          cancelLabel={t('common.discard.cancel')}
          onConfirm={onClose}
          onClose={() => setIsConfirmingDiscard(false)}
        />
      )}
    </Overlay>
  );
}
