import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quest } from '../../api/generated/questsApi';
import { useWrite } from '../../hooks/useWrite';
import { createTargetAction } from '../../navigation/navigationTarget';
import { claimQuestWrite } from '../../store/writes/questsWrites';
import { colors } from '../../theme/tokens';
import { isGoalReached } from '../../utils/quests/questSelectors';
import { Button } from '../common/Button';
import { PopIn } from '../common/PopIn';
import { Tag } from '../common/Tag';

export function QuestAction({ quest }: { quest: Quest }): ReactElement {
  const { t } = useTranslation('quests');
  const navigation = useNavigation();
  const claimQuest = useWrite(claimQuestWrite);
  const nextGoal = quest.goals.find(goal => !isGoalReached(goal));

  if (quest.state === 'claimed') {
    return (
      <PopIn>
        <Tag label={t('claimed')} icon={Check} color={colors.success} />
      </PopIn>
    );
  }
  if (quest.state === 'upcoming') {
    return <Tag label={t('upcoming')} />;
  }
  if (nextGoal) {
    return (
      <Button
        label={t('go')}
        accessibilityLabel={t('goLabel', { goal: nextGoal.description })}
        variant="secondary"
        isCompact
        onPress={() => navigation.dispatch(createTargetAction(nextGoal.target))}
      />
    );
  }
  return (
    <Button
      label={t('claim')}
      accessibilityLabel={t('claimLabel', { title: quest.title })}
      isCompact
      onPress={() => claimQuest({ questId: quest.id })}
    />
  );
}
