import { signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { answerLifeDesign } from '../support/discoverySteps';
import { openScreen } from '../support/navigation';
import { goOffline } from '../support/network';
import { readServiceCalls } from '../support/serviceCalls';
import { expect, test } from '../support/test';

test('answers become a letter that can be shared and reread offline', async ({
  page,
}) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'LifeDesign');
  await pressButton(page, 'Picture my future');
  await answerLifeDesign(page);
  await pressButton(page, 'Open the letter');
  await expect(page.getByText('“I learned to sail.”')).toBeVisible();

  await pressButton(page, 'Share image');
  await expect
    .poll(() => readServiceCalls(page, 'share.shareImage'))
    .toHaveLength(1);

  await goOffline(page);
  await openScreen(page, 'LifeDesign');
  await pressButton(page, /From you, at 25/);
  await expect(page.getByText('I woke up by the sea')).toBeVisible();
});
