import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { colors, radii, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Sheet } from '../layout/Sheet';

/** Index 0 is a self-rating of 1. */
export const SELF_RATINGS = [
  { id: 'tough', art: 'grimacing_face' },
  { id: 'shaky', art: 'confused_face' },
  { id: 'okay', art: 'slightly_smiling_face' },
  { id: 'good', art: 'grinning_face_with_smiling_eyes' },
  { id: 'great', art: 'star_struck' },
] as const;

interface SelfRatingSheetProps {
  isOpen: boolean;
  onClose: () => void;
  onSubmit: (selfRating: number) => void;
}

export function SelfRatingSheet({
  isOpen,
  onClose,
  onSubmit,
}: SelfRatingSheetProps): ReactElement {
  const { t } = useTranslation('interviews');
  const [selfRating, setSelfRating] = useState(0);

  return (
    <Sheet
      title={t('selfRating.title')}
      isOpen={isOpen}
      onClose={onClose}
      footer={
        <Button
          label={t('selfRating.submit')}
          isDisabled={selfRating === 0}
          onPress={() => onSubmit(selfRating)}
        />
      }
    >
      <ThemedText color={colors.textMuted}>
        {t('selfRating.message')}
      </ThemedText>
      <Row role="radiogroup" gap={spacing.xs}>
        {SELF_RATINGS.map(({ id, art }, index) => (
          <SpringPressable
            key={id}
            role="radio"
            aria-checked={selfRating === index + 1}
            onPress={() => setSelfRating(index + 1)}
            style={[
              styles.option,
              selfRating === index + 1 && styles.selectedOption,
            ]}
          >
            <Art name={art} size={42} />
            <ThemedText variant="captionStrong" maxFontSizeMultiplier={1.2}>
              {t(`selfRating.levels.${id}`)}
            </ThemedText>
          </SpringPressable>
        ))}
      </Row>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  option: {
    flex: 1,
    alignItems: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
  },
  selectedOption: {
    borderColor: colors.primary,
    backgroundColor: colors.glass,
  },
});
