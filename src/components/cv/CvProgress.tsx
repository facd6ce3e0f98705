import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CvSection } from '../../api/generated/cvApi';
import { colors, spacing } from '../../theme/tokens';
import { hasContent } from '../../utils/cv/cvSections';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { CvSaveStatus } from './CvSaveStatus';

export function CvProgress({
  sections,
}: {
  sections: CvSection[];
}): ReactElement {
  const { t } = useTranslation('cv');
  const count = sections.filter(hasContent).length;
  const label = t('workshop.startedCount', { count, total: sections.length });

  return (
    <View style={styles.progress}>
      <Row isWrapping style={styles.labels}>
        <ThemedText variant="captionStrong">{label}</ThemedText>
        <CvSaveStatus />
      </Row>
      <ProgressBar
        fraction={count / Math.max(1, sections.length)}
        label={label}
        color={colors.success}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  progress: { gap: spacing.xs },
  labels: { justifyContent: 'space-between' },
});
