import type { SkillsGarden } from '../../src/api/generated/skillsApi';
import { signInAsDemo, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { captureScreen } from '../support/captureScreen';
import { testScreenStates } from '../support/captureStates';
import { openScreen } from '../support/navigation';
import { expect, test } from '../support/test';

const LEVELS = [10, 2, 4, 5, 6, 7, 9];

test('garden themes', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'SkillsGarden');
  await expect(page.getByText('Empathy')).toBeVisible();
  await captureScreen(page, 'skills-garden-new');

  await page.route('**/api/skills', async route => {
    const garden: SkillsGarden = await (await route.fetch()).json();
    garden.skills.forEach((skill, index) => (skill.level = LEVELS[index]));
    await route.fulfill({ json: garden });
  });
  for (const theme of ['Island', 'Sanctuary', 'Garden']) {
    await page.getByRole('tab', { name: theme }).click();
    await expect(page.getByRole('button', { name: /level 10/ })).toBeVisible();
    await captureScreen(page, `skills-garden-${theme.toLowerCase()}`);
  }
  await page.unrouteAll({ behavior: 'ignoreErrors' });
});

test('skill and passport', async ({ page }) => {
  await signInAsDemo(page, 'student');
  await openScreen(page, 'Skill', { skillId: 'empathy' });
  await expect(page.getByText('Personal passport entry')).toBeVisible();
  await captureScreen(page, 'skills-skill');
  await openScreen(page, 'CareerPassport');
  await expect(page.getByText('Netball vice-captain')).toBeVisible();
  await captureScreen(page, 'skills-passport');
  await page.getByRole('checkbox', { name: /^Leadership/ }).click();
  await captureScreen(page, 'skills-passport-filtered');
  await pressButton(page, 'Export as PDF');
  await captureScreen(page, 'skills-passport-export');
  await pressButton(page, 'Close');
  await pressButton(page, /Netball vice-captain/);
  await captureScreen(page, 'skills-passport-entry');
});

test('empty passport', async ({ page }) => {
  await signInAsNewStudent(page);
  await openScreen(page, 'CareerPassport');
  await expect(page.getByText('Room for a first stamp')).toBeVisible();
  await captureScreen(page, 'skills-passport-empty');
  await pressButton(page, 'Add your own');
  await pressButton(page, 'Stamp it');
  await captureScreen(page, 'skills-passport-entry-invalid');
});

testScreenStates([
  { name: 'skills-garden', screen: 'SkillsGarden', path: '/skills' },
  {
    name: 'skills-skill',
    screen: 'Skill',
    params: { skillId: 'empathy' },
    path: '/skills',
  },
  { name: 'skills-passport', screen: 'CareerPassport', path: '/passport' },
  {
    name: 'skills-passport-entry',
    screen: 'PassportEntry',
    params: {},
    path: '/passport',
  },
]);
