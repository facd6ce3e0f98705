import { resolveSwipe } from '../../../src/components/common/swipeGeometry';

test.each([
  ['a long drag to the right', 120, 0, 'right'],
  ['a long drag to the left', -120, 0, 'left'],
  ['a short, fast flick', 40, 900, 'right'],
  ['a short, slow drag', 40, 50, undefined],
  ['a card flicked back to the centre', 60, -2000, undefined],
])('%s', (_, offsetX, velocityX, expected) => {
  expect(resolveSwipe(offsetX, velocityX)).toBe(expected);
});
