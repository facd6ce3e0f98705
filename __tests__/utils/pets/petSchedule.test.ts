import {
  getNextReminderTime,
  isFedOn,
} from '../../../src/utils/pets/petSchedule';

const UNFED_PET = { lastFedAt: null };

test('a meal counts for its UK date', () => {
  const pet = { lastFedAt: '2027-06-01T22:30:00Z' };

  expect(isFedOn(pet, new Date('2027-06-01T22:59:00Z'))).toBe(true);
  expect(isFedOn(pet, new Date('2027-06-01T23:00:00Z'))).toBe(false);
});

test.each([0, 6, 16, 17, 23])(
  'a reminder set at %i:00 arrives later, at 16:30 local time',
  hour => {
    const now = new Date(2027, 2, 27, hour);

    const time = getNextReminderTime(UNFED_PET, now);

    expect([time.getHours(), time.getMinutes(), time > now]).toEqual([
      16,
      30,
      true,
    ]);
  },
);

test('the reminder skips a day on which the pet has eaten', () => {
  const now = new Date(2027, 0, 13, 16, 29);

  expect(
    getNextReminderTime({ lastFedAt: now.toISOString() }, now).getDate(),
  ).toBe(14);
});
