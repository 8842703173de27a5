import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, useState, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Platform, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { defineStyles } from '../../../theme/define-styles';
import { useLayout } from '../../../theme/useLayout';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { ToastRegion } from '../ToastHost';
import { BottomSheetFrame } from './BottomSheetFrame';
import { DialogFrame } from './DialogFrame';
import { useIsCovered } from './useIsCovered';

export interface OverlayProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose(): void;
  canSwipeToClose?: boolean;
}

/** `Modal` provides the focus trap, Escape and Android's Back button for both frames. */
export function Overlay({
  title,
  subtitle,
  leading,
  onClose,
  canSwipeToClose = true,
  children,
}: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = use(NavigationContext);
  const isCovered = useIsCovered();
  // Fixed while open: another frame would remount the content, which loses its state and focus.
  const [isBottomSheet] = useState(useLayout().isCompact);

  // A screen stays mounted behind the next one, which its modal would cover.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  const content = (
    <Column gap="lg">
      <Row>
        {leading}
        <Column gap="none" fills>
          <Text variant="heading" headingLevel={2} aria-live="polite">
            {title}
          </Text>
          {Boolean(subtitle) && <Text variant="detail">{subtitle}</Text>}
        </Column>
        <IconButton isPlain icon="close" label={t('common.close')} onPress={onClose} />
      </Row>
      {children}
    </Column>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      // Phones hide a covered modal from screen readers by themselves.
      aria-hidden={Platform.OS === 'web' && isCovered}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView>
        {/* Takes the first focus: focusing a control of the sliding sheet would scroll the page. */}
        <View
          tabIndex={-1}
          style={styles.backdrop}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <KeyboardAvoidingView behavior="padding" pointerEvents="box-none" style={styles.container}>
          {isBottomSheet ? (
            <BottomSheetFrame canSwipeToClose={canSwipeToClose} onClose={onClose}>
              {content}
            </BottomSheetFrame>
          ) : (
            <DialogFrame>{content}</DialogFrame>
          )}
        </KeyboardAvoidingView>
        <ToastRegion isCovered={isCovered} />
      </GestureHandlerRootView>
    </Modal>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  backdrop: {
    position: 'absolute',
    inset: 0,
    backgroundColor: colors.backdrop,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  container: { flex: 1 },
}));
