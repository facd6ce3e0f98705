import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Quest } from '../../api/generated/questsApi';
import { StateMessage } from '../feedback/StateMessage';
import { Section } from '../layout/Section';
import { QuestCard } from './QuestCard';

interface SchoolQuestsProps {
  quests: Quest[];
  className: string | null;
  onShowChallenges: () => void;
}

export function SchoolQuests({
  quests,
  className,
  onShowChallenges,
}: SchoolQuestsProps): ReactElement {
  const { t } = useTranslation('quests');
  const navigation = useNavigation();

  if (className === null) {
    return (
      <StateMessage
        art="school"
        title={t('school.noClassTitle')}
        message={t('school.noClassMessage')}
        action={{
          label: t('school.join'),
          onPress: () => navigation.navigate('JoinSchool'),
        }}
      />
    );
  }
  if (quests.length === 0) {
    return (
      <StateMessage
        art="backpack"
        title={t('school.emptyTitle')}
        message={t('school.emptyMessage', { className })}
        action={{
          label: t('school.showChallenges'),
          onPress: onShowChallenges,
        }}
      />
    );
  }
  return (
    <Section title={t('school.title', { className })}>
      {quests.map(quest => (
        <QuestCard key={quest.id} quest={quest} />
      ))}
    </Section>
  );
}
