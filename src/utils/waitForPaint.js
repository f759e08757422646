/** Resolves once the updates that React has committed are on screen. */
export function waitForPaint() {
  return new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve)));
}
