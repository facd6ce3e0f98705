import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { ClassQuestReport } from '../../api/generated/classQuestsApi';
import { sizes, spacing } from '../../theme/tokens';
import { getQuestStatus } from '../../utils/teacher/questStatus';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { STATUS_COLORS } from './QuestTrail';

interface QuestStudentRowProps {
  student: ClassQuestReport['students'][number];
  targetCount: number;
}

export function QuestStudentRow({
  student: { id, name, avatar, progress },
  targetCount,
}: QuestStudentRowProps): ReactElement {
  const { t } = useTranslation('teacher');
  const navigation = useNavigation();
  return (
    <SpringPressable
      onPress={() => navigation.navigate('StudentRecord', { studentId: id })}
      style={styles.row}
    >
      <PlayerAvatar avatar={avatar} size={spacing.xxl} />
      <ThemedText style={styles.name}>{name}</ThemedText>
      <ThemedText
        variant="captionStrong"
        color={STATUS_COLORS[getQuestStatus(progress, targetCount)]}
      >
        {t('quests.progress', { progress, targetCount })}
      </ThemedText>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  name: { flex: 1 },
});
