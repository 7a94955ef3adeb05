import {
  type CSSProperties,
  type MouseEvent,
  type PointerEvent,
  type ReactNode,
  useEffect,
  useRef,
} from 'react';

import { type GridPoint, type GridSurfaceProps, MINUTE_HEIGHT } from './types.ts';

const DRAG_THRESHOLD = 5;
const SURFACE_STYLE: CSSProperties = {
  display: 'flex',
  flex: 1,
  minWidth: 0,
  position: 'relative',
  userSelect: 'none',
};

function getGridPoint({ currentTarget, clientX, clientY }: MouseEvent): GridPoint {
  const { left, top, width } = currentTarget.getBoundingClientRect();
  return { widthFraction: (clientX - left) / width, minute: (clientY - top) / MINUTE_HEIGHT };
}

export function GridSurface({ onTap, onDrag, onDrop, children }: GridSurfaceProps): ReactNode {
  const press = useRef<{ from: GridPoint; x: number; y: number }>(undefined);
  const hasDragged = useRef(false);

  useEffect(() => {
    function cancelOnEscape({ key }: KeyboardEvent): void {
      if (key !== 'Escape') return;
      press.current = undefined;
      onDrag(undefined);
    }

    document.addEventListener('keydown', cancelOnEscape, true);
    return () => document.removeEventListener('keydown', cancelOnEscape, true);
  }, [onDrag]);

  function startPress(event: PointerEvent): void {
    const isMouse = event.pointerType === 'mouse' && event.button === 0;
    hasDragged.current = false;
    press.current = isMouse ? { from: getGridPoint(event), x: event.clientX, y: event.clientY } : undefined;
  }

  function movePointer(event: PointerEvent): void {
    if (!press.current || event.buttons === 0) return;

    const { from, x, y } = press.current;
    hasDragged.current ||= Math.hypot(event.clientX - x, event.clientY - y) > DRAG_THRESHOLD;
    if (!hasDragged.current) return;

    // The capture also keeps the final click from opening the dragged event.
    event.currentTarget.setPointerCapture(event.pointerId);
    onDrag({ from, to: getGridPoint(event) });
  }

  function endPress(event: PointerEvent): void {
    if (press.current && hasDragged.current && event.type === 'pointerup') {
      onDrop({ from: press.current.from, to: getGridPoint(event) });
    }
    press.current = undefined;
    onDrag(undefined);
  }

  return (
    <div
      role="presentation"
      style={SURFACE_STYLE}
      onPointerDown={startPress}
      onPointerMove={movePointer}
      onPointerUp={endPress}
      onPointerCancel={endPress}
      onClick={(event) => !hasDragged.current && onTap(getGridPoint(event))}
    >
      {children}
    </div>
  );
}
