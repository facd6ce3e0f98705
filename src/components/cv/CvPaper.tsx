import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CvContent } from '../../api/generated/cvApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { hasContent } from '../../utils/cv/cvSections';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { CvPaperSection } from './CvPaperSection';

export function CvPaper({ cv }: { cv: CvContent }): ReactElement {
  const { t } = useTranslation('cv');
  const isModern = cv.layout === 'modern';
  const headerText = {
    color: isModern ? colors.white : colors.textOnAccent,
    align: isModern ? 'left' : 'center',
  } as const;
  const sections = cv.sections.filter(hasContent);

  return (
    <Card isPaper style={styles.paper}>
      <View style={isModern && styles.modernHeader}>
        <ThemedText variant="bodyStrong" {...headerText}>
          {cv.fullName || t('details.name')}
        </ThemedText>
        <ThemedText variant="caption" {...headerText}>
          {cv.contact}
        </ThemedText>
      </View>
      {sections.map(section => (
        <CvPaperSection
          key={section.kind}
          section={section}
          layout={cv.layout}
        />
      ))}
      {sections.length === 0 && (
        <ThemedText color={colors.textMutedOnPaper} align="center">
          {t('workshop.emptyPreview')}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  paper: { minHeight: 420, gap: spacing.md, borderRadius: radii.small },
  modernHeader: {
    padding: spacing.md,
    borderRadius: radii.small,
    backgroundColor: colors.textOnAccent,
  },
});
