import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LessonOption } from '../../api/generated/classQuestsApi';
import { colors, spacing } from '../../theme/tokens';
import { RowCard } from '../common/RowCard';
import { Tag } from '../common/Tag';
import { Row } from '../layout/Row';

interface LessonCardProps {
  lesson: LessonOption;
  onPress?: () => void;
}

export function LessonCard({ lesson, onPress }: LessonCardProps): ReactElement {
  const { t } = useTranslation('teacher');
  return (
    <RowCard
      art={lesson.art}
      title={lesson.title}
      subtitle={lesson.aim}
      onPress={onPress}
    >
      <Row gap={spacing.xs} isWrapping style={styles.tags}>
        <Tag label={lesson.audience} />
        <Tag
          label={t('gatsby', {
            benchmarks: lesson.gatsbyBenchmarks.join(', '),
          })}
          color={colors.blue}
        />
      </Row>
    </RowCard>
  );
}

const styles = StyleSheet.create({
  tags: { marginTop: spacing.xs },
});
