import {
  checkEdit,
  countCharacters,
} from '../../../src/utils/statement/characterCounter';

const MAX_CHARACTERS = 4000;

function insertText(existingCount: number, insertion: string) {
  const previousText = 'a'.repeat(existingCount);
  const nextText = `a${insertion}${previousText.slice(1)}`;
  return checkEdit({ previousText, nextText }, existingCount, MAX_CHARACTERS);
}

test('an emoji outside the basic plane counts as one character', () => {
  expect(countCharacters('\u{1F600}')).toBe(1);
});

test('one emoji fits after 3,999 characters', () => {
  expect(insertText(3999, '\u{1F600}')).toEqual({ isAccepted: true });
});

test('an emoji with a skin tone is refused whole after 3,999 characters', () => {
  expect(insertText(3999, '\u{1F44D}\u{1F3FD}').isAccepted).toBe(false);
});

test('a paste past the limit reports its excess', () => {
  expect(insertText(3900, 'b'.repeat(300))).toEqual({
    isAccepted: false,
    excessCount: 200,
  });
});

test('deleting is allowed even above the limit', () => {
  const edit = { previousText: 'abc', nextText: 'ab' };

  expect(checkEdit(edit, 4100, MAX_CHARACTERS).isAccepted).toBe(true);
});
