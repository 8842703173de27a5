import { useNavigation, usePreventRemove, type NavigationAction } from '@react-navigation/native';
import { useState, type ReactNode } from 'react';
import { DiscardChangesSheet } from './DiscardChangesSheet';
import { useUnloadConfirmation } from './useUnloadConfirmation';

interface UnsavedChangesGuardProps {
  isEnabled: boolean;
  /** The form stores a draft, so reloading the page loses nothing. */
  hasDraft?: boolean;
  onDiscard?(): void;
}

/** For a form that is a whole screen: asks before the screen is left, also by the iOS swipe. */
export function UnsavedChangesGuard({
  isEnabled,
  hasDraft,
  onDiscard,
}: UnsavedChangesGuardProps): ReactNode {
  const navigation = useNavigation();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  usePreventRemove(isEnabled, ({ data }) => setBlockedAction(data.action));
  useUnloadConfirmation(isEnabled && !hasDraft);

  if (!blockedAction) return null;
  return (
    <DiscardChangesSheet
      onConfirm={() => {
        setBlockedAction(undefined);
        onDiscard?.();
        navigation.dispatch(blockedAction);
      }}
      onClose={() => setBlockedAction(undefined)}
    />
  );
}
