import type { PropsWithChildren, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useLayout } from '../../theme/useLayout';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { Row } from '../ui/Stack';

/** The height of what the screen shows above and below the frame. */
const RESERVED_HEIGHT = { compact: 294, wide: 208 };
const MIN_HEIGHT = 280;

interface ViewerFrameProps extends PropsWithChildren {
  aspectRatio?: number;
  onOpenFullScreen(): void;
}

/** A card that fills the window's height, or less if that gives it `aspectRatio`. */
export function ViewerFrame({
  aspectRatio,
  onOpenFullScreen,
  children,
}: ViewerFrameProps): ReactNode {
  const { t } = useTranslation();
  const { isCompact, contentWidth } = useLayout();
  const freeHeight = useWindowDimensions().height - RESERVED_HEIGHT[isCompact ? 'compact' : 'wide'];
  const maxHeight = Math.max(freeHeight, MIN_HEIGHT);
  const height = aspectRatio ? Math.min(contentWidth / aspectRatio, maxHeight) : maxHeight;
  return (
    <>
      <Card style={[styles.frame, { height }]}>{children}</Card>
      <Row justify="center">
        <Button
          variant="outline"
          isSmall
          icon="expand-outline"
          label={t('documents.viewer.fullScreen')}
          onPress={onOpenFullScreen}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({ frame: { padding: 0, overflow: 'hidden' } });
