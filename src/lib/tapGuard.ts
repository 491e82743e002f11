const DOUBLE_TAP_MS = 400;

/**
 * Wraps handlers so that the second half of a double tap is ignored. For buttons whose place another
 * takes at once, such as the next row's in a list.
 */
export function createTapGuard(): (handler: () => unknown) => () => void {
  let lastTapAt = -Infinity;
  return (handler) => () => {
    if (performance.now() - lastTapAt < DOUBLE_TAP_MS) return;
    lastTapAt = performance.now();
    handler();
  };
}
