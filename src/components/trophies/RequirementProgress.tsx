import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { BadgeRequirement } from '../../api/generated/trophiesApi';
import { colors } from '../../theme/tokens';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

export function RequirementProgress({
  requirement,
}: {
  requirement: BadgeRequirement;
}): ReactElement {
  const { t } = useTranslation('dorm');
  const text = t('progress', requirement);
  return (
    <Row>
      <ProgressBar
        fraction={requirement.progress / requirement.target}
        label={text}
        style={styles.bar}
      />
      <ThemedText aria-hidden variant="captionStrong" color={colors.textMuted}>
        {text}
      </ThemedText>
    </Row>
  );
}

const styles = StyleSheet.create({
  bar: { flex: 1 },
});
