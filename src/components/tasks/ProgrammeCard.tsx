import { useNavigation } from '@react-navigation/native';
import Award from 'lucide-react-native/icons/award';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Programme } from '../../api/generated/activitiesApi';
import type { ActivityState } from '../../api/generated/activityProgressApi';
import { colors, spacing } from '../../theme/tokens';
import { ProgressBar } from '../common/ProgressBar';
import { RowCard } from '../common/RowCard';
import { Tag } from '../common/Tag';
import { getSectorColor } from './sectorColors';

interface ProgrammeCardProps {
  programme: Programme;
  state?: ActivityState;
}

export function ProgrammeCard({
  programme: { activity, employer, role },
  state,
}: ProgrammeCardProps): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const answerCount = state?.answers.length ?? 0;

  return (
    <RowCard
      title={activity.title}
      subtitle={`${employer.name} · ${role}`}
      art={activity.art}
      accentColor={getSectorColor(employer.sectorId)}
      onPress={() =>
        navigation.navigate('Programme', { programmeId: employer.id })
      }
    >
      {answerCount > 0 && (
        <ProgressBar
          fraction={answerCount / activity.stepCount}
          label={t('player.position', {
            number: answerCount + 1,
            count: activity.stepCount,
          })}
          height={spacing.sm}
          style={styles.status}
        />
      )}
      {Boolean(state?.completedAt) && (
        <Tag
          icon={Award}
          label={t('programme.certified')}
          color={colors.success}
          style={styles.tag}
        />
      )}
    </RowCard>
  );
}

const styles = StyleSheet.create({
  status: { marginTop: spacing.xs },
  tag: { alignSelf: 'flex-start', marginTop: spacing.xs },
});
