import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CvSection } from '../../api/generated/cvApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { hasContent, SECTION_ART, splitLines } from '../../utils/cv/cvSections';
import { Art } from '../common/Art';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const ART_SIZE = 40;

interface CvPageSectionProps {
  section: CvSection;
  index: number;
  onMoveUp: (index: number) => void;
}

/** A section's opening words, or a dashed gap that says what belongs there. */
export const CvPageSection = memo(function PageSection({
  section,
  index,
  onMoveUp,
}: CvPageSectionProps): ReactElement {
  const { t } = useTranslation('cv');
  const navigation = useNavigation();
  const { kind, text, entries } = section;
  const name = t(`sections.${kind}.name`);
  const isStarted = hasContent(section);
  const lines = [
    ...splitLines(text),
    ...entries.map(entry => entry.title || entry.details),
  ];

  return (
    <Row gap={0} style={[styles.section, isStarted && styles.startedSection]}>
      <SpringPressable
        onPress={() => navigation.navigate('CvSection', { kind })}
        style={styles.button}
      >
        <View>
          <Art name={SECTION_ART[kind]} size={ART_SIZE} />
          {isStarted && (
            <View style={styles.tick}>
              <Check
                color={colors.textOnAccent}
                size={spacing.md}
                strokeWidth={4}
              />
            </View>
          )}
        </View>
        <View style={styles.text}>
          <ThemedText variant="subheading" color={colors.textOnAccent}>
            {name}
          </ThemedText>
          <ThemedText
            variant="caption"
            numberOfLines={isStarted ? 2 : undefined}
            color={isStarted ? colors.textOnAccent : colors.textMutedOnPaper}
          >
            {isStarted
              ? lines.filter(Boolean).join(' · ')
              : t(`sections.${kind}.summary`)}
          </ThemedText>
        </View>
      </SpringPressable>
      {index > 0 && (
        <SpringPressable
          aria-label={t('moveUp', { name })}
          onPress={() => onMoveUp(index)}
          style={styles.moveButton}
        >
          <ArrowUp
            color={colors.textMutedOnPaper}
            size={sizes.iconSmall}
            strokeWidth={2.5}
          />
        </SpringPressable>
      )}
    </Row>
  );
});

const styles = StyleSheet.create({
  section: {
    borderRadius: radii.control,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.lilac,
  },
  startedSection: {
    borderStyle: 'solid',
    borderColor: colors.paperLine,
    backgroundColor: colors.white,
  },
  button: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.sm,
  },
  tick: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: -2,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.success,
  },
  text: { flex: 1 },
  moveButton: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
