import type { QuestBoard } from '../../src/api/generated/questsApi';
import { type Session, signInAsNewStudent } from '../support/accounts';
import { pressButton } from '../support/accountSteps';
import { callApi } from '../support/api';
import { openScreen } from '../support/navigation';
import { goOffline, goOnline } from '../support/network';
import { expect, test } from '../support/test';

const CAREER_IDS = [
  'paramedic',
  'nurse',
  'firefighter',
  'solicitor',
  'software-developer',
];

async function getQuestState(student: Session, questId: string) {
  const { quests } = await callApi<QuestBoard>(student, 'GET', '/quests');
  return quests.find(({ id }) => id === questId)?.state;
}

test('a challenge claimed offline is paid when the connection returns', async ({
  page,
}) => {
  const student = await signInAsNewStudent(page);
  for (const careerId of CAREER_IDS) {
    await callApi(student, 'POST', `/careers/${careerId}/exploration`);
  }
  await openScreen(page, 'Tabs', {
    screen: 'Quests',
    params: { scope: 'challenge' },
  });
  await expect(page.getByText('New in town')).toBeVisible();
  await goOffline(page);

  await pressButton(page, 'Claim the reward for New in town');
  await expect(page.getByText('1 change will sync later')).toBeVisible();
  await goOnline(page);

  await expect
    .poll(() => getQuestState(student, 'challenge:new-in-town'))
    .toBe('claimed');
});
