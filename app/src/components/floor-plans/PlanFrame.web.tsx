import { useEffect, useRef, type CSSProperties, type ReactNode } from 'react';
import type { PlanFrameProps } from './plan-frame-props';

/** The `deltaY` that doubles or halves the zoom. A trackpad pinch sets `ctrlKey`. */
const DELTA_PER_DOUBLING = { wheel: 300, pinch: 80 };

// With "hidden", the browser would scroll the frame to a focused pin and displace the plan.
const FRAME_STYLE: CSSProperties = { overflow: 'clip' };

export function PlanFrame({ onWheelZoom, children }: PlanFrameProps): ReactNode {
  const frameRef = useRef<HTMLDivElement>(null);

  useEffect(() => {
    const frame = frameRef.current;
    if (!frame) return undefined;

    const handleWheel = (event: WheelEvent): void => {
      const { left, top, width, height } = frame.getBoundingClientRect();
      const focus = { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
      const factor = 2 ** (-event.deltaY / DELTA_PER_DOUBLING[event.ctrlKey ? 'pinch' : 'wheel']);
      const hasZoomed = onWheelZoom(factor, focus);
      if (hasZoomed || event.ctrlKey) event.preventDefault();
    };
    // React's `onWheel` is passive, so it cannot prevent scrolling.
    frame.addEventListener('wheel', handleWheel, { passive: false });
    return () => frame.removeEventListener('wheel', handleWheel);
  }, [onWheelZoom]);

  return (
    <div ref={frameRef} style={FRAME_STYLE}>
      {children}
    </div>
  );
}
