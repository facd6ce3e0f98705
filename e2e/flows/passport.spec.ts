import { signInAsNewStudent } from '../support/accounts';
import { fillFields, pressButton } from '../support/accountSteps';
import { openScreen } from '../support/navigation';
import { readServiceCalls } from '../support/serviceCalls';
import { expect, test } from '../support/test';

const TITLE = 'Siân, C# & <b>art</b>, 100%';

test("a student's own entry is printed literally in the exported passport", async ({
  page,
}) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'PassportEntry', {});
  await fillFields(page, { 'What do you do?': TITLE });
  await pressButton(page, 'Stamp it');
  await expect(page.getByText(/\+\d+ XP/)).toBeVisible();

  await openScreen(page, 'CareerPassport');
  await pressButton(page, 'Export as PDF');
  await pressButton(page, 'Create PDF');
  const [{ html }] = await readServiceCalls(page, 'pdf.createPdf');
  await page.goto('about:blank');
  await page.setContent(html);

  await expect(page.getByRole('heading', { name: TITLE })).toBeVisible();
});
