const HOLD_DURATION_MS = 200;
// gesture-handler sets this inline style on the child of every GestureDetector.
const GESTURE_DETECTOR_SELECTOR = '[style*="touch-action"]';

function canScroll(element, deltaX, deltaY) {
  const { overflowX, overflowY } = getComputedStyle(element);
  const [overflow, delta, offset, maxOffset] =
    Math.abs(deltaX) > Math.abs(deltaY)
      ? [overflowX, deltaX, element.scrollLeft, element.scrollWidth - element.clientWidth]
      : [overflowY, deltaY, element.scrollTop, element.scrollHeight - element.clientHeight];
  return ['auto', 'scroll'].includes(overflow) && (delta > 0 ? offset > 0 : offset < maxOffset);
}

function isScrollStart(startEvent, moveEvent) {
  if (moveEvent.timeStamp - startEvent.timeStamp >= HOLD_DURATION_MS) return false;
  const deltaX = moveEvent.touches[0].clientX - startEvent.touches[0].clientX;
  const deltaY = moveEvent.touches[0].clientY - startEvent.touches[0].clientY;
  return moveEvent
    .composedPath()
    .some((target) => target instanceof Element && canScroll(target, deltaX, deltaY));
}

/**
 * A browser turns every moving touch into a scroll and cancels the active gesture. This applies a
 * phone's rule inside a GestureDetector: a touch stays with the gesture if it was held first, or if
 * no view can scroll in its direction.
 */
export function installTouchArbitration() {
  let activeTouch = null;

  function handleTouchStart(event) {
    activeTouch = event.target.closest(GESTURE_DETECTOR_SELECTOR) ? { startEvent: event } : null;
  }

  function handleTouchMove(event) {
    if (!activeTouch || !event.cancelable) return;
    activeTouch.isScroll ??= isScrollStart(activeTouch.startEvent, event);
    if (!activeTouch.isScroll) event.preventDefault();
  }

  function handleContextMenu(event) {
    if (event.pointerType === 'touch' && activeTouch) event.preventDefault();
  }

  document.addEventListener('touchstart', handleTouchStart, { capture: true });
  document.addEventListener('touchmove', handleTouchMove, { capture: true, passive: false });
  document.addEventListener('contextmenu', handleContextMenu);
}
