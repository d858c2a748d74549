import {applyTouchMove, INITIAL_ZOOM, MAX_ZOOM_SCALE} from '../../src/ui/pinch-zoom.ts';

const VIEWPORT = {width: 400, height: 800};

function moveHorizontally(zoom, previousPositions, positions) {
  const createTouch = (x) => ({x, y: 0});
  return applyTouchMove(zoom, previousPositions.map(createTouch), positions.map(createTouch), VIEWPORT);
}

test('a pinch keeps the content between the touches stationary', () => {
  expect(moveHorizontally(INITIAL_ZOOM, [50, 150], [0, 200])).toEqual({scale: 2, x: -100, y: 0});
});

test('a pinch stops at the maximum scale', () => {
  expect(moveHorizontally(INITIAL_ZOOM, [-10, 10], [-150, 150]).scale).toBe(MAX_ZOOM_SCALE);
});

test('an inward pinch stops at the original scale', () => {
  expect(moveHorizontally({scale: 2, x: 0, y: 0}, [-150, 150], [-10, 10]).scale).toBe(1);
});

test('one touch pans up to the edge of the content', () => {
  expect(moveHorizontally({scale: 2, x: 0, y: 0}, [-150], [150])).toEqual({scale: 2, x: 200, y: 0});
});
