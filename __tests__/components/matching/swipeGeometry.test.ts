import { resolveSwipe } from '../../../src/components/matching/swipeGeometry';

test.each([
  ['a long drag to the right', 120, 0, 'yes'],
  ['a long drag to the left', -120, 0, 'no'],
  ['a short, fast flick', 40, 900, 'yes'],
  ['a short, slow drag', 40, 50, undefined],
  ['a card flicked back to the centre', 60, -2000, undefined],
])('%s', (_, offsetX, velocityX, expected) => {
  expect(resolveSwipe(offsetX, velocityX)).toBe(expected);
});
