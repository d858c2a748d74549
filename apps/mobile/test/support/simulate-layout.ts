import {fireEvent, isHiddenFromAccessibility, screen} from '@testing-library/react-native';
import type {TestInstance} from 'test-renderer';

const FRAME_INTERVAL_MS = 16;
const SCREEN_SIZE = {width: 390, height: 844};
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

/** Scrolls the visible list that has pull to refresh. */
export async function scrollList(offset: number) {
  const [list] = screen.container.queryAll((view) => view.props.refreshControl && !isHiddenFromAccessibility(view));
  const contentSize = {width: SCREEN_SIZE.width, height: offset + SCREEN_SIZE.height};
  await fireEvent.scroll(list, {
    nativeEvent: {contentOffset: {x: 0, y: offset}, contentSize, layoutMeasurement: SCREEN_SIZE},
  });
}
