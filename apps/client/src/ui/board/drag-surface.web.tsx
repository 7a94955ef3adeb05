import { type CSSProperties, type ReactNode, useCallback } from 'react';

import { LONG_PRESS_MS } from './metrics.ts';
import type { DragHandler, DragSurfaceProps, Point } from './types.ts';

/** Moving this far starts a drag by mouse, and turns a touch into a scroll. */
const MOVE_THRESHOLD = 8;

const SURFACE_STYLE: CSSProperties = {
  position: 'relative',
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  userSelect: 'none',
  WebkitUserSelect: 'none',
  WebkitTouchCallout: 'none',
};

/** Follows one pointer from `press` until its release. A mouse drags at once, and a finger after a long press. */
function trackPointer(
  surface: HTMLElement,
  handler: DragHandler,
  press: PointerEvent,
  onStart: () => void,
): void {
  const listeners = new AbortController();
  const options = { signal: listeners.signal, capture: true };
  const isMouse = press.pointerType === 'mouse';
  const longPressTimer = isMouse ? undefined : setTimeout(startDrag, LONG_PRESS_MS);
  let isDragging = false;

  function toPoint({ clientX, clientY }: PointerEvent): Point {
    const { left, top } = surface.getBoundingClientRect();
    return { x: clientX - left, y: clientY - top };
  }

  function startDrag(): void {
    isDragging = handler.startDrag(toPoint(press));
    if (isDragging) onStart();
    else stopTracking();
  }

  function stopTracking(): void {
    clearTimeout(longPressTimer);
    listeners.abort();
    handler.cancelDrag();
  }

  function handleMove(event: PointerEvent): void {
    if (event.pointerId !== press.pointerId) return;

    const distance = Math.hypot(event.clientX - press.clientX, event.clientY - press.clientY);
    if (!isDragging && distance > MOVE_THRESHOLD) {
      if (isMouse) startDrag();
      else stopTracking();
    }
    handler.moveDrag(toPoint(event));
  }

  function handleRelease(event: PointerEvent): void {
    if (event.pointerId !== press.pointerId) return;

    handler.dropCard();
    stopTracking();
  }

  window.addEventListener('pointermove', handleMove, options);
  window.addEventListener('pointerup', handleRelease, options);
  window.addEventListener('pointercancel', stopTracking, options);
  window.addEventListener('keydown', (event) => event.key === 'Escape' && stopTracking(), options);
}

/** Returns a function that removes the listeners. */
function listenForDrags(surface: HTMLElement, handler: DragHandler): () => void {
  const listeners = new AbortController();
  const options = { signal: listeners.signal, capture: true, passive: false };
  let hasDragged = false;

  function handlePress(event: PointerEvent): void {
    if (!event.isPrimary) return;

    hasDragged = false;
    if (event.button === 0) trackPointer(surface, handler, event, () => (hasDragged = true));
  }

  function suppressAfterDrag(event: Event): void {
    if (!hasDragged || !event.cancelable) return;

    event.preventDefault();
    event.stopPropagation();
  }

  surface.addEventListener('pointerdown', handlePress, options);
  // Browsers let `touchmove` prevent scrolling only if the listener exists before the touch starts.
  surface.addEventListener('touchmove', suppressAfterDrag, options);
  surface.addEventListener('contextmenu', suppressAfterDrag, options);
  // A click from the keyboard has a `detail` of 0.
  surface.addEventListener('click', (event) => event.detail > 0 && suppressAfterDrag(event), options);
  return () => listeners.abort();
}

/** Uses DOM events, because gesture-handler and reanimated would add 200 kB to the web app. */
export function DragSurface({ handler, children }: DragSurfaceProps): ReactNode {
  const attachSurface = useCallback((surface: HTMLDivElement) => listenForDrags(surface, handler), [handler]);

  return (
    <div ref={attachSurface} style={SURFACE_STYLE}>
      {children}
    </div>
  );
}
