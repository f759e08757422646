/**
 * Options of a route that opens from the bottom. It stays an ordinary stack screen, because a
 * native modal would cover toasts and any screen that a shake pushes.
 */
export const BOTTOM_TRANSITION = { animation: 'slide_from_bottom', animationDuration: 250 };
