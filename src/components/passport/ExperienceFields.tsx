import type { ReactElement } from 'react';
import { type Control, useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type {
  ExperienceCategory,
  ExperienceInput,
  Passport,
} from '../../api/generated/passportApi';
import { SKILL_APPEARANCE, SKILL_IDS } from '../../config/skills';
import { spacing } from '../../theme/tokens';
import { CATEGORY_ART } from '../../utils/passport/experienceCategories';
import { Art } from '../common/Art';
import { Chip } from '../common/Chip';
import { OptionTile } from '../common/OptionTile';
import { ThemedText } from '../common/ThemedText';
import { FieldFrame } from '../forms/FieldFrame';
import { FormTextField } from '../forms/FormTextField';
import { Grid } from '../layout/Grid';
import { Row } from '../layout/Row';

const CATEGORIES = Object.keys(CATEGORY_ART) as ExperienceCategory[];

interface ExperienceFieldsProps {
  control: Control<ExperienceInput>;
  limits: Pick<Passport, 'maxTitleLength' | 'maxNoteLength'>;
}

export function ExperienceFields({
  control,
  limits,
}: ExperienceFieldsProps): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const categoryField = useController({ control, name: 'category' }).field;
  const skillField = useController({ control, name: 'skill' }).field;

  return (
    <>
      <FormTextField
        control={control}
        name="title"
        label={t('entry.title')}
        placeholder={t('entry.titleExample')}
        rules={{
          validate: title => title.trim() !== '' || t('entry.titleRequired'),
        }}
        maxLength={limits.maxTitleLength}
      />
      <FieldFrame label={t('entry.category')}>
        <View role="radiogroup" aria-label={t('entry.category')}>
          <Grid columnCount={3} gap={spacing.sm}>
            {CATEGORIES.map(category => (
              <OptionTile
                key={category}
                label={t(`passport.categories.${category}`)}
                isSelected={category === categoryField.value}
                onPress={() => categoryField.onChange(category)}
              >
                <Art name={CATEGORY_ART[category]} size={36} />
                <ThemedText variant="caption" maxFontSizeMultiplier={1.3}>
                  {t(`passport.categories.${category}`)}
                </ThemedText>
              </OptionTile>
            ))}
          </Grid>
        </View>
      </FieldFrame>
      <FieldFrame label={t('entry.skill')}>
        <Row role="radiogroup" aria-label={t('entry.skill')} isWrapping>
          {SKILL_IDS.map(skill => (
            <Chip
              key={skill}
              role="radio"
              art={SKILL_APPEARANCE[skill].art}
              label={t(`common:skills.${skill}`)}
              selectedColor={SKILL_APPEARANCE[skill].color}
              isSelected={skill === skillField.value}
              onPress={() => skillField.onChange(skill)}
            />
          ))}
        </Row>
      </FieldFrame>
      <FormTextField
        control={control}
        name="note"
        label={t('entry.note')}
        hint={t('entry.noteHint')}
        multiline
        maxLength={limits.maxNoteLength}
      />
    </>
  );
}
