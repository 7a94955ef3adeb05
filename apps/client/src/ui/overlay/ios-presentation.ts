/** An unmounted `Modal` gets no `onDismiss`. UIKit completes a dismissal without animation within a few frames. */
const DISMISSAL_DURATION_MS = 150;

export type Presentation = 'modal' | 'windowOverlay';

let openLayerCount = 0;
let dismissalEndTime = 0;

/**
 * A view controller presents one modal, and ignores a request while it presents or dismisses another. So the first
 * layer waits for the last dismissal, and further layers are plain views. Returns the function that closes the layer.
 */
export function openIosLayer(present: (presentation: Presentation) => void): () => void {
  const presentation = openLayerCount === 0 ? 'modal' : 'windowOverlay';
  const timer = setTimeout(() => present(presentation), Math.max(0, dismissalEndTime - performance.now()));
  openLayerCount += 1;

  return () => {
    clearTimeout(timer);
    openLayerCount -= 1;
    if (presentation === 'modal') dismissalEndTime = performance.now() + DISMISSAL_DURATION_MS;
  };
}
