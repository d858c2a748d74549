import type {TestInstance} from 'test-renderer';

const FRAME_INTERVAL_MS = 16;
export const SCREEN_SIZE = {width: 390, height: 844};
export const ROW_HEIGHT = 150;

/**
 * Sends the events of the native layout pass, without which lists and safe areas render nothing.
 * Returns a function that stops it.
 */
export function simulateLayout(container: TestInstance) {
  const measuredChildByView = new WeakMap();
  const timer = setInterval(() => {
    for (const view of container.queryAll(({props}) => props.onLayout || props.onInsetsChange)) {
      const firstChild = view.children[0] ?? null;
      if (measuredChildByView.get(view) !== firstChild) {
        measuredChildByView.set(view, firstChild);
        const height = view.type === 'View' ? ROW_HEIGHT : SCREEN_SIZE.height;
        const frame = {x: 0, y: 0, width: SCREEN_SIZE.width, height};
        view.props.onLayout?.({nativeEvent: {layout: frame}, persist: () => {}});
        view.props.onInsetsChange?.({nativeEvent: {frame, insets: {top: 47, right: 0, bottom: 34, left: 0}}});
      }
    }
  }, FRAME_INTERVAL_MS);
  return () => clearInterval(timer);
}
