import { clamp } from './geometry.js';

const EDGE_WIDTH = 32;
/** A hold that starts near an edge scrolls only after it has moved this far towards the edge. */
const MIN_TRANSLATION = 8;
const MAX_POINTS_PER_MS = 0.5;
const MAX_FRAME_DURATION_MS = 50;

/** Returns points per millisecond for a pointer at `position` in a viewport of `length`. */
export function getAutoScrollVelocity(position, length, translation) {
  if (Math.abs(translation) < MIN_TRANSLATION) {
    return 0;
  }
  const edgeDistance = translation > 0 ? length - position : position;
  const depth = clamp(1 - edgeDistance / EDGE_WIDTH, 0, 1);
  return depth === 0 ? 0 : Math.sign(translation) * depth ** 2 * MAX_POINTS_PER_MS;
}

/**
 * Follows one drag at a time, and scrolls `viewport` along `axes` while the pointer is near an edge.
 * `beginDrag(point)` returns `{ onMove(point), onEnd(isCompleted) }`, or `null` to ignore the drag.
 */
export function createDragTracker(viewport, axes, beginDrag) {
  let drag = null;

  function getViewportPosition(axis) {
    return drag.startPoint[axis] - drag.startOffset[axis] + drag.translation[axis];
  }

  function emitMove() {
    const { handlers, offset } = drag;
    handlers.onMove({
      x: getViewportPosition('x') + offset.x,
      y: getViewportPosition('y') + offset.y,
    });
  }

  function getVelocity(axis, length) {
    return axes.includes(axis)
      ? getAutoScrollVelocity(getViewportPosition(axis), length, drag.translation[axis])
      : 0;
  }

  function scrollFrame(time) {
    const { width, height } = viewport.getSize();
    const duration = Math.min(time - (drag.frameTime ?? time), MAX_FRAME_DURATION_MS);
    const deltaX = getVelocity('x', width) * duration;
    const deltaY = getVelocity('y', height) * duration;
    if (deltaX !== 0 || deltaY !== 0) {
      drag.offset = viewport.scrollToOffset({
        x: drag.offset.x + deltaX,
        y: drag.offset.y + deltaY,
      });
      emitMove();
    }
    drag.frameTime = time;
    drag.frameId = requestAnimationFrame(scrollFrame);
  }

  return {
    startDrag(startPoint) {
      const handlers = beginDrag(startPoint);
      if (handlers) {
        const offset = viewport.getOffset();
        drag = { handlers, startPoint, startOffset: offset, offset, translation: { x: 0, y: 0 } };
        drag.frameId = requestAnimationFrame(scrollFrame);
      }
    },
    moveDrag(translation) {
      if (drag) {
        drag.translation = translation;
        emitMove();
      }
    },
    endDrag(isCompleted) {
      if (drag) {
        const { handlers, frameId } = drag;
        drag = null;
        cancelAnimationFrame(frameId);
        handlers.onEnd(isCompleted);
      }
    },
  };
}
