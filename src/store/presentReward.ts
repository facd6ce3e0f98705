import i18next from 'i18next';
import type { Reward, Unlock } from '../api/generated/careersApi';
import { worldApi } from '../api/generated/worldApi';
import { type Celebration, celebrationQueued } from './celebrationsSlice';
import type { AppThunk } from './createStore';
import { toastShown } from './toastsSlice';
import { commitPatches, patchQuery } from './writeQueue/queryPatch';

function createUnlockCelebration(unlocks: Unlock[]): Celebration {
  const decoration = unlocks.find(({ kind }) => kind === 'decoration');
  const lines = unlocks.map(({ kind, name }) =>
    i18next.t(`rewards.unlocks.${kind}`, { name }),
  );
  return {
    id: `unlocks-${unlocks[0].name}`,
    art: (decoration ?? unlocks[0]).art,
    title: i18next.t('rewards.unlockTitle', { count: unlocks.length }),
    message: lines.join('\n'),
  };
}

/** Shows `reward`: the new totals, a toast for XP and coins, and celebrations for a level, badges and unlocks. */
export function presentReward(reward: Reward, requestedAt: number): AppThunk {
  return dispatch => {
    const statsPatch = patchQuery(
      worldApi.endpoints.getWorld,
      undefined,
      world => {
        world.stats = reward.stats;
      },
    );
    dispatch(commitPatches([statsPatch], requestedAt));

    const gains = [
      reward.xp > 0 && i18next.t('rewards.xp', { xp: reward.xp }),
      reward.coins > 0 && i18next.t('rewards.coins', { count: reward.coins }),
    ].filter(Boolean);
    if (gains.length > 0) {
      dispatch(toastShown({ tone: 'reward', message: gains.join('  ') }));
    }
    if (reward.levelReached !== null) {
      dispatch(
        celebrationQueued({
          id: `level-${reward.levelReached}`,
          art: 'glowing_star',
          title: i18next.t('rewards.levelTitle', {
            level: reward.levelReached,
          }),
          message: i18next.t('rewards.levelMessage'),
        }),
      );
    }
    for (const badge of reward.badges) {
      dispatch(
        celebrationQueued({
          id: `badge-${badge.id}`,
          art: badge.art,
          title: i18next.t('rewards.badgeTitle', { name: badge.name }),
          message: i18next.t('rewards.badgeMessage', {
            description: badge.description,
          }),
        }),
      );
    }
    const unlocks = reward.badges.flatMap(badge => badge.unlocks);
    if (unlocks.length > 0) {
      dispatch(celebrationQueued(createUnlockCelebration(unlocks)));
    }
  };
}
