import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../../theme/metrics';
import { useLayout } from '../../../theme/useLayout';
import { IconButton } from '../IconButton';
import { Column, Row } from '../Stack';
import { Text } from '../Text';
import { usePhoneAnnouncement } from '../usePhoneAnnouncement';
import { BottomSheetFrame } from './BottomSheetFrame';
import { DialogFrame } from './DialogFrame';
import { ModalLayer } from './ModalLayer';

/** A longer title, which contains a name, would fill half of a phone's screen as a heading. */
const MAX_HEADING_LENGTH = 40;

export interface OverlayProps extends PropsWithChildren {
  title: string;
  subtitle?: string;
  leading?: ReactNode;
  onClose(): void;
  canSwipeToClose?: boolean;
}

export function Overlay({
  title,
  subtitle,
  leading,
  onClose,
  canSwipeToClose = true,
  children,
}: OverlayProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact } = useLayout();
  usePhoneAnnouncement(title);

  const content = (
    <Column gap="lg">
      <Row>
        {leading}
        <Column gap="none" fills>
          <Text
            variant={title.length > MAX_HEADING_LENGTH ? 'strong' : 'heading'}
            headingLevel={2}
            aria-live="polite"
          >
            {title}
          </Text>
          {Boolean(subtitle) && <Text variant="detail">{subtitle}</Text>}
        </Column>
        <View style={styles.closeButton}>
          <IconButton isPlain icon="close" label={t('common.close')} onPress={onClose} />
        </View>
      </Row>
      {children}
    </Column>
  );

  return (
    <ModalLayer label={title} onClose={onClose}>
      {isCompact ? (
        <BottomSheetFrame canSwipeToClose={canSwipeToClose} onClose={onClose}>
          {content}
        </BottomSheetFrame>
      ) : (
        <DialogFrame>{content}</DialogFrame>
      )}
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  // The negative margin aligns the icon, rather than its touch target, with the content.
  closeButton: { alignSelf: 'flex-start', marginHorizontal: -spacing.md },
});
