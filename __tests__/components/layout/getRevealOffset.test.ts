import {
  getRevealOffset,
  REVEAL_MARGIN,
} from '../../../src/components/layout/getRevealOffset';

const viewport = { top: 100, height: 300 };

test('does not scroll for a field that is in view', () => {
  expect(getRevealOffset({ top: 150, height: 52 }, viewport)).toBeUndefined();
});

test('aligns a covered field with the bottom of the viewport', () => {
  expect(getRevealOffset({ top: 450, height: 50 }, viewport)).toBe(
    200 + REVEAL_MARGIN,
  );
});

test('aligns a field taller than the viewport with its top', () => {
  expect(getRevealOffset({ top: 350, height: 400 }, viewport)).toBe(350);
});
