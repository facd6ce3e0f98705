import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { LessonStep } from '../../api/generated/classQuestsApi';
import { colors, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { SettingsGroup } from '../settings/SettingsGroup';

export function LessonPlan({ steps }: { steps: LessonStep[] }): ReactElement {
  const { t } = useTranslation('teacher');
  return (
    <SettingsGroup title={t('lesson.plan')}>
      {steps.map(({ minutes, text }) => (
        <Row key={text} gap={spacing.md} style={styles.step}>
          <ThemedText
            variant="captionStrong"
            color={colors.blue}
            style={styles.minutes}
          >
            {t('lesson.minutes', { minutes })}
          </ThemedText>
          <ThemedText style={styles.text}>{text}</ThemedText>
        </Row>
      ))}
    </SettingsGroup>
  );
}

const styles = StyleSheet.create({
  step: { alignItems: 'baseline' },
  minutes: { minWidth: 46 },
  text: { flex: 1 },
});
