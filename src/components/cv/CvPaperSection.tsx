import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CvContent, CvSection } from '../../api/generated/cvApi';
import { colors, spacing } from '../../theme/tokens';
import { splitLines } from '../../utils/cv/cvSections';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

function PaperLines({
  text,
  hasBullets,
}: {
  text: string;
  hasBullets: boolean;
}): ReactElement {
  return (
    <>
      {splitLines(text).map((line, index) => (
        <Row key={index} style={styles.line}>
          {hasBullets && (
            <ThemedText
              aria-hidden
              variant="caption"
              color={colors.textOnAccent}
            >
              •
            </ThemedText>
          )}
          <ThemedText
            variant="caption"
            color={colors.textOnAccent}
            style={styles.lineText}
          >
            {line}
          </ThemedText>
        </Row>
      ))}
    </>
  );
}

interface CvPaperSectionProps {
  section: CvSection;
  layout: CvContent['layout'];
}

export function CvPaperSection({
  section,
  layout,
}: CvPaperSectionProps): ReactElement {
  const { t } = useTranslation('cv');
  const { kind, text, entries } = section;

  return (
    <View style={styles.section}>
      <View
        style={
          layout === 'classic' ? styles.classicHeading : styles.modernHeading
        }
      >
        <ThemedText
          role="heading"
          variant="bodyStrong"
          color={colors.textOnAccent}
        >
          {t(`sections.${kind}.name`)}
        </ThemedText>
      </View>
      <PaperLines
        text={text}
        hasBullets={kind !== 'profile' && kind !== 'references'}
      />
      {entries.map(({ id, title, dates, details }) => (
        <View key={id}>
          <Row isWrapping style={styles.entryHeading}>
            <ThemedText
              variant="captionStrong"
              color={colors.textOnAccent}
              style={styles.entryTitle}
            >
              {title}
            </ThemedText>
            <ThemedText variant="caption" color={colors.textMutedOnPaper}>
              {dates}
            </ThemedText>
          </Row>
          <PaperLines text={details} hasBullets />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.xs },
  line: { alignItems: 'flex-start' },
  lineText: { flex: 1 },
  classicHeading: {
    borderBottomWidth: 1,
    borderBottomColor: colors.textOnAccent,
  },
  modernHeading: {
    paddingLeft: spacing.sm,
    borderLeftWidth: spacing.xs,
    borderLeftColor: colors.violet,
  },
  entryHeading: { justifyContent: 'space-between', rowGap: 0 },
  entryTitle: { flexShrink: 1 },
});
