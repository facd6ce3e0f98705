import { type DraftStorage, useDraftValue } from '../../hooks/useDraftStorage';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  GROUP_IDS,
  GROUPS,
  MARK_IDS,
  MARKS,
  MAX_TAGLINE_LENGTH,
  PALETTE_IDS,
  PALETTE_STYLES,
  PROMISE_IDS,
} from '../../games/business/brand';
import { IDEAS } from '../../games/business/ideas';
import type { Brand, IdeaId } from '../../games/business/types';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useServices } from '../../services/ServicesContext';
import { brandPalettes } from '../../theme/businessPalette';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Chip } from '../common/Chip';
import { OptionCard } from '../common/OptionCard';
import { OptionTile } from '../common/OptionTile';
import { ThemedText } from '../common/ThemedText';
import { TextField } from '../forms/TextField';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Row';

export const BRAND_PARTS = ['audience', 'mark', 'palette', 'tagline'] as const;

export type BrandPart = (typeof BRAND_PARTS)[number];

interface BrandPartProps {
  ideaId: IdeaId;
  brand: Brand;
  onChange: (changes: Partial<Brand>) => void;
}

function getGroupSize(relativeDemand: number): 'large' | 'medium' | 'small' {
  if (relativeDemand >= 1.1) {
    return 'large';
  }
  return relativeDemand >= 0.95 ? 'medium' : 'small';
}

function AudiencePicker({
  ideaId,
  brand,
  onChange,
}: BrandPartProps): ReactElement {
  const { t } = useTranslation('business');
  return (
    <>
      {GROUP_IDS.map(audienceId => (
        <OptionCard
          key={audienceId}
          art={GROUPS[audienceId].art}
          label={t(`groups.${audienceId}.name`)}
          description={`${t(`brand.groupSizes.${getGroupSize(IDEAS[ideaId].groupDemand[audienceId])}`)} ${t(`groups.${audienceId}.description`)}`}
          isSelected={brand.audienceId === audienceId}
          onPress={() => onChange({ audienceId })}
        />
      ))}
    </>
  );
}

/** Lays out eight options in two full rows. Grid adds a column on a tablet. */
function useTileLayout(): { columnCount: number; pictureSize: number } {
  const { isTablet, isTall } = useContentLayout();
  return {
    columnCount: isTablet ? 3 : 4,
    pictureSize: isTall ? 2 * sizes.art : sizes.art,
  };
}

function MarkPicker({ brand, onChange }: BrandPartProps): ReactElement {
  const { t } = useTranslation('business');
  const { columnCount, pictureSize } = useTileLayout();
  return (
    <Grid columnCount={columnCount} gap={spacing.sm}>
      {MARK_IDS.map(markId => {
        const style = t(`brand.styles.${MARKS[markId].style}`);
        return (
          <OptionTile
            key={markId}
            label={`${t(`brand.marks.${markId}`)}, ${style}`}
            isSelected={brand.markId === markId}
            onPress={() => onChange({ markId })}
          >
            <Art name={MARKS[markId].art} size={pictureSize} />
            <ThemedText variant="caption" maxFontSizeMultiplier={1.1}>
              {style}
            </ThemedText>
          </OptionTile>
        );
      })}
    </Grid>
  );
}

function PalettePicker({ brand, onChange }: BrandPartProps): ReactElement {
  const { t } = useTranslation('business');
  const { Gradient } = useServices();
  const { columnCount, pictureSize } = useTileLayout();
  return (
    <Grid columnCount={columnCount} gap={spacing.sm}>
      {PALETTE_IDS.map(paletteId => {
        const style = t(`brand.styles.${PALETTE_STYLES[paletteId]}`);
        return (
          <OptionTile
            key={paletteId}
            label={`${t(`brand.palettes.${paletteId}`)}, ${style}`}
            isSelected={brand.paletteId === paletteId}
            onPress={() => onChange({ paletteId })}
          >
            <Gradient
              colors={brandPalettes[paletteId].gradient}
              style={[
                styles.swatch,
                { width: pictureSize, height: pictureSize },
              ]}
            />
            <ThemedText variant="caption" maxFontSizeMultiplier={1.1}>
              {style}
            </ThemedText>
          </OptionTile>
        );
      })}
    </Grid>
  );
}

function TaglineEditor({ brand, onChange }: BrandPartProps): ReactElement {
  const { t } = useTranslation('business');
  const isSuggestedTagline =
    brand.tagline === '' ||
    brand.tagline === t(`brand.promises.${brand.promiseId}.tagline`);
  return (
    <>
      <Row isWrapping>
        {PROMISE_IDS.map(promiseId => (
          <Chip
            key={promiseId}
            role="radio"
            label={t(`brand.promises.${promiseId}.name`)}
            selectedColor={colors.orange}
            isSelected={brand.promiseId === promiseId}
            onPress={() =>
              onChange({
                promiseId,
                tagline: isSuggestedTagline
                  ? t(`brand.promises.${promiseId}.tagline`)
                  : brand.tagline,
              })
            }
          />
        ))}
      </Row>
      <TextField
        label={t('brand.taglineLabel')}
        hint={t('brand.taglineHint')}
        value={brand.tagline}
        maxLength={MAX_TAGLINE_LENGTH}
        onChangeText={tagline => onChange({ tagline })}
      />
    </>
  );
}

const PART_EDITORS = {
  audience: AudiencePicker,
  mark: MarkPicker,
  palette: PalettePicker,
  tagline: TaglineEditor,
};

interface BrandDesignerProps {
  part: BrandPart;
  ideaId: IdeaId;
  draft: DraftStorage<Brand>;
}

export function BrandDesigner({
  part,
  ideaId,
  draft,
}: BrandDesignerProps): ReactElement {
  const brand = useDraftValue(draft);
  const { t } = useTranslation('business');
  const Editor = PART_EDITORS[part];
  return (
    <>
      <ThemedText variant="heading">
        {t(`brand.parts.${part}.question`)}
      </ThemedText>
      <Editor
        ideaId={ideaId}
        brand={brand}
        onChange={changes => draft.saveDraft({ ...brand, ...changes })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  swatch: { borderRadius: radii.pill },
});
