import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { ClassQuestSummary } from '../../api/generated/classQuestsApi';
import { colors } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { LabelledBar } from '../charts/LabelledBar';

export function QuestProgressBar({
  quest,
}: {
  quest: ClassQuestSummary;
}): ReactElement {
  const { t } = useTranslation('teacher');
  const { isOpen, dueOn, finishedCount, studentCount } = quest;
  return (
    <LabelledBar
      label={t(isOpen ? 'quests.due' : 'quests.ended', {
        date: formatShortDate(dueOn),
      })}
      valueText={t('quests.finishedCount', { finishedCount, studentCount })}
      fraction={studentCount > 0 ? finishedCount / studentCount : 0}
      color={isOpen ? colors.success : colors.lilac}
    />
  );
}
