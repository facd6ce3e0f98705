import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import type { PetSpecies } from '../../api/generated/petsApi';
import { PET_SPECIES } from '../../config/pets';
import { useContentLayout } from '../../hooks/useContentLayout';
import { petPalettes } from '../../theme/dormPalette';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { Floating } from '../common/Floating';
import { PopIn } from '../common/PopIn';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { PetFigure } from './PetFigure';

const PREVIEW_HEIGHT_FRACTION = 0.22;

interface SpeciesPickerProps {
  value: PetSpecies;
  onChange: (species: PetSpecies) => void;
}

export function SpeciesPicker({
  value,
  onChange,
}: SpeciesPickerProps): ReactElement {
  const { t } = useTranslation('dorm');
  const previewSize = useWindowDimensions().height * PREVIEW_HEIGHT_FRACTION;
  const { contentWidth } = useContentLayout();
  const optionSize = Math.min(
    sizes.artLarge,
    contentWidth / PET_SPECIES.length - spacing.lg,
  );

  return (
    <>
      <PopIn key={value} style={styles.preview}>
        <View
          style={[
            styles.halo,
            { backgroundColor: applyOpacity(petPalettes[value].body[1], 0.18) },
          ]}
        >
          <Floating>
            <PetFigure species={value} size={previewSize} />
          </Floating>
        </View>
        <ThemedText variant="heading">
          {t(`pet.species.${value}.name`)}
        </ThemedText>
        <ThemedText color={colors.textMuted} align="center">
          {t(`pet.species.${value}.description`)}
        </ThemedText>
      </PopIn>
      <Row role="radiogroup" aria-label={t('pet.adoptTitle')}>
        {PET_SPECIES.map(species => (
          <SpringPressable
            key={species}
            role="radio"
            aria-label={t(`pet.species.${species}.name`)}
            aria-checked={species === value}
            onPress={() => onChange(species)}
            style={[styles.option, species === value && styles.selectedOption]}
          >
            <PetFigure species={species} size={optionSize} />
          </SpringPressable>
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  preview: { alignItems: 'center', gap: spacing.xs },
  halo: {
    padding: spacing.lg,
    marginBottom: spacing.xs,
    borderRadius: radii.pill,
  },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 3,
    borderColor: colors.transparent,
    backgroundColor: colors.glass,
  },
  selectedOption: { borderColor: colors.primary },
});
