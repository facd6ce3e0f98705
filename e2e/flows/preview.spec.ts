import { expect, test } from '../support/test';

test.use({ viewport: { width: 1280, height: 900 } });

test('a demo shortcut signs the framed app in', async ({ page }) => {
  await page.goto('/');

  await page.getByRole('button', { name: 'student' }).first().click();

  const app = page.getByTitle('Someday Isles').contentFrame();
  await expect(app.getByText('Career City').first()).toBeVisible();
});
