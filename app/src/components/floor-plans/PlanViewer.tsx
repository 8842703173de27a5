import type { FloorPlan, PlanPoint } from '@lintel/core/contract/floor-plans';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { usePlanTransform } from '../../hooks/usePlanTransform';
import { defineStyles } from '../../theme/define-styles';
import { sizes, spacing } from '../../theme/metrics';
import { useTheme } from '../../theme/ThemeProvider';
import { useLayout } from '../../theme/useLayout';
import {
  clampTransform,
  createPlanLayout,
  getCenterOffset,
  getMedianSpacing,
  getPointAtOffset,
  getPointOffset,
  type Offset,
} from '../../utils/plan-geometry';
import { suppressClick } from '../../utils/suppress-click';
import { MediaImage } from '../media/MediaImage';
import { Card } from '../ui/Card';
import { IconButton } from '../ui/IconButton';
import { Column, Row } from '../ui/Stack';
import { PlanFrame } from './PlanFrame';
import { MovablePlanPin, PlanPin, type PinDescription } from './PlanPin';

const BUTTON_ZOOM_FACTOR = 2;
const MIN_PIN_SCALE = 0.35;
const MAX_WINDOW_HEIGHT_SHARE = { compact: 0.42, wide: 0.56 };
const CARD_BORDERS_WIDTH = 2;

interface PlanViewerProps {
  plan: FloorPlan;
  floorLabel: string;
  width: number;
  pins: PinDescription[];
  /** Shown beside the zoom buttons. */
  footer: ReactNode;
  onPressPoint?(point: PlanPoint): void;
  /** Makes the pins movable. */
  onMovePin?(pinId: string, point: PlanPoint): void;
}

/** A plan that pans and zooms. Crowded pins shrink, and grow to full size as it is magnified. */
export function PlanViewer({
  plan,
  floorLabel,
  width,
  pins,
  footer,
  onPressPoint,
  onMovePin,
}: PlanViewerProps): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const { scheme } = useTheme();
  const heightShare = MAX_WINDOW_HEIGHT_SHARE[useLayout().isCompact ? 'compact' : 'wide'];
  const maxViewport = {
    width: width - CARD_BORDERS_WIDTH,
    height: useWindowDimensions().height * heightShare,
  };
  const layout = createPlanLayout(plan, maxViewport, spacing.md);
  const { transform, zoom, gesture, canZoomIn, isZoomed, applyZoom, revealPoint } =
    usePlanTransform(layout);
  const pinSpacing = getMedianSpacing(
    pins.map(({ point }) => point),
    layout.canvas,
  );

  const canvasStyle = useAnimatedStyle(() => {
    const { x, y, zoom: scale } = clampTransform(transform.get(), layout);
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  const scaleStyle = useAnimatedStyle(() => {
    const pinScale = clamp((pinSpacing * zoom.get()) / sizes.touchTarget, MIN_PIN_SCALE, 1);
    return { transform: [{ scale: pinScale / zoom.get() }] };
  });

  function zoomOnSelection(factor: number): void {
    const selectedPin = pins.find(({ isSelected }) => isSelected);
    const focus = selectedPin && getPointOffset(selectedPin.point, transform.get(), layout);
    applyZoom(factor, focus ?? { x: 0, y: 0 });
  }

  function translatePoint(point: PlanPoint, translation: Offset): PlanPoint {
    const { x, y } = getPointOffset(point, transform.get(), layout);
    return getPointAtOffset(
      { x: x + translation.x, y: y + translation.y },
      transform.get(),
      layout,
    );
  }

  function renderPin(pin: PinDescription): ReactNode {
    const props = { pin, scaleStyle, onFocus: () => revealPoint(pin.point) };
    if (!onMovePin) return <PlanPin key={pin.id} {...props} />;
    return (
      <MovablePlanPin
        key={pin.id}
        {...props}
        translatePoint={translatePoint}
        onMove={(point) => {
          onMovePin(pin.id, point);
          revealPoint(point);
        }}
      />
    );
  }

  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(spacing.sm)
    .onEnd(({ x, y }, isCompleted) => {
      if (isCompleted) {
        onPressPoint?.(getPointAtOffset(getCenterOffset(x, y, layout), transform.get(), layout));
      }
    });

  return (
    <Card style={[styles.card, { width }]}>
      <PlanFrame onWheelZoom={applyZoom}>
        <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-y'}>
          <View
            collapsable={false}
            role="group"
            aria-label={t('floorPlans.planOf', { floor: floorLabel })}
            style={[styles.viewport, layout.viewport]}
          >
            <GestureDetector gesture={tap} touchAction="pan-y">
              <View
                collapsable={false}
                style={StyleSheet.absoluteFill}
                onTouchEnd={suppressClick}
              />
            </GestureDetector>
            <Animated.View pointerEvents="box-none" style={[layout.canvas, canvasStyle]}>
              <View pointerEvents="none" style={StyleSheet.absoluteFill}>
                <MediaImage
                  source={plan.imageUrl}
                  variant={scheme === 'dark' ? 'dark' : 'full'}
                  allowDownscaling={false}
                  style={StyleSheet.absoluteFill}
                />
              </View>
              {pins.map(renderPin)}
            </Animated.View>
          </View>
        </GestureDetector>
      </PlanFrame>
      <Row gap="none" style={styles.footer}>
        <Column fills>{footer}</Column>
        <IconButton
          isPlain
          icon="remove"
          label={t('common.zoomOut')}
          disabled={!isZoomed}
          onPress={() => zoomOnSelection(1 / BUTTON_ZOOM_FACTOR)}
        />
        <IconButton
          isPlain
          icon="add"
          label={t('common.zoomIn')}
          disabled={!canZoomIn}
          onPress={() => zoomOnSelection(BUTTON_ZOOM_FACTOR)}
        />
      </Row>
    </Card>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  card: { gap: 0, padding: 0, overflow: 'hidden' },
  viewport: { alignItems: 'center', justifyContent: 'center' },
  footer: {
    paddingLeft: spacing.md + spacing.xxs,
    paddingRight: spacing.xs,
    paddingVertical: spacing.xxs,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
}));
