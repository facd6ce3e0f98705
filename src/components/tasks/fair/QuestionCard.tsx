import { useNavigation } from '@react-navigation/native';
import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { BoothQuestion } from '../../../api/generated/employersApi';
import { colors, spacing } from '../../../theme/tokens';
import { formatShortDate } from '../../../utils/format';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Tag } from '../../common/Tag';
import { ThemedText } from '../../common/ThemedText';

export function QuestionCard({
  question: { text, state, answer, isOwn, offersHelp },
}: {
  question: BoothQuestion;
}): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();

  return (
    <Card>
      <ThemedText variant="caption" color={colors.textMuted}>
        {t(isOwn ? 'questions.youAsked' : 'questions.studentAsked')}
      </ThemedText>
      <ThemedText variant="bodyStrong">{text}</ThemedText>
      {state !== 'answered' && (
        <Tag
          icon={Lock}
          label={t(`questions.${state}`)}
          color={colors.warning}
          style={styles.tag}
        />
      )}
      {answer && (
        <View style={styles.answer}>
          <ThemedText>{answer.text}</ThemedText>
          <ThemedText variant="caption" color={colors.textMuted}>
            {t(
              answer.isFromSchool
                ? 'questions.schoolAnswer'
                : 'questions.platformAnswer',
              {
                name: answer.moderatorName ?? t('questions.formerModerator'),
                date: formatShortDate(answer.answeredAt),
              },
            )}
          </ThemedText>
        </View>
      )}
      {offersHelp && (
        <>
          <ThemedText>{t('questions.helpMessage')}</ThemedText>
          <Button
            label={t('questions.helpAction')}
            variant="secondary"
            onPress={() => navigation.navigate('HelpLines')}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  tag: { alignSelf: 'flex-start' },
  answer: {
    gap: spacing.xs,
    paddingLeft: spacing.md,
    borderLeftWidth: 3,
    borderLeftColor: colors.success,
  },
});
