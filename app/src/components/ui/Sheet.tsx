import { NavigationContext, type NavigationAction } from '@react-navigation/native';
import { use, useEffect, useState, type ReactNode } from 'react';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { Overlay, type OverlayProps } from './overlay/Overlay';
import { useUnloadConfirmation } from './useUnloadConfirmation';

export interface SheetProps extends Omit<OverlayProps, 'canSwipeToClose'> {
  /** Closing the sheet, leaving its screen or reloading the page then asks first. */
  hasUnsavedChanges?: boolean;
}

interface DiscardRequest {
  /** The navigation that continues if the user discards. */
  blockedAction?: NavigationAction;
}

/** A bottom sheet on phones and a dialog on wider screens. It is open while it is mounted. */
export function Sheet({ hasUnsavedChanges, onClose, children, ...header }: SheetProps): ReactNode {
  const navigation = use(NavigationContext);
  const [discardRequest, setDiscardRequest] = useState<DiscardRequest | null>(null);

  useEffect(() => {
    if (!hasUnsavedChanges) return;
    return navigation?.addListener('beforeRemove', (event) => {
      event.preventDefault();
      setDiscardRequest({ blockedAction: event.data.action });
    });
  }, [navigation, hasUnsavedChanges]);

  useUnloadConfirmation(hasUnsavedChanges);

  function discardChanges(): void {
    onClose();
    if (discardRequest?.blockedAction) navigation?.dispatch(discardRequest.blockedAction);
  }

  return (
    <Overlay
      {...header}
      canSwipeToClose={!hasUnsavedChanges}
      onClose={hasUnsavedChanges ? () => setDiscardRequest({}) : onClose}
    >
      {children}
      {discardRequest && (
        <DiscardChangesSheet onConfirm={discardChanges} onClose={() => setDiscardRequest(null)} />
      )}
    </Overlay>
  );
}
