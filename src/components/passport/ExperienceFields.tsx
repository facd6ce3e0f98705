import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ExperienceCategory,
  ExperienceInput,
  Passport,
} from '../../api/generated/passportApi';
import { SKILL_APPEARANCE, SKILL_IDS } from '../../config/skills';
import { CATEGORY_ART } from '../../utils/passport/experienceCategories';
import { Chip } from '../common/Chip';
import { FieldFrame } from '../forms/FieldFrame';
import { TextField } from '../forms/TextField';
import { Row } from '../layout/Row';

const CATEGORIES = Object.keys(CATEGORY_ART) as ExperienceCategory[];

interface ExperienceFieldsProps {
  values: ExperienceInput;
  limits: Pick<Passport, 'maxTitleLength' | 'maxNoteLength'>;
  titleError: string | undefined;
  onChange: (values: ExperienceInput) => void;
}

export function ExperienceFields({
  values,
  limits,
  titleError,
  onChange,
}: ExperienceFieldsProps): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  return (
    <>
      <TextField
        label={t('entry.title')}
        placeholder={t('entry.titleExample')}
        error={titleError}
        maxLength={limits.maxTitleLength}
        value={values.title}
        onChangeText={title => onChange({ ...values, title })}
      />
      <FieldFrame label={t('entry.category')}>
        <Row role="radiogroup" aria-label={t('entry.category')} isWrapping>
          {CATEGORIES.map(category => (
            <Chip
              key={category}
              role="radio"
              art={CATEGORY_ART[category]}
              label={t(`passport.categories.${category}`)}
              isSelected={category === values.category}
              onPress={() => onChange({ ...values, category })}
            />
          ))}
        </Row>
      </FieldFrame>
      <FieldFrame label={t('entry.skill')}>
        <Row role="radiogroup" aria-label={t('entry.skill')} isWrapping>
          {SKILL_IDS.map(skill => (
            <Chip
              key={skill}
              role="radio"
              art={SKILL_APPEARANCE[skill].art}
              label={t(`common:skills.${skill}`)}
              isSelected={skill === values.skill}
              onPress={() => onChange({ ...values, skill })}
            />
          ))}
        </Row>
      </FieldFrame>
      <TextField
        label={t('entry.note')}
        hint={t('entry.noteHint')}
        multiline
        maxLength={limits.maxNoteLength}
        value={values.note}
        onChangeText={note => onChange({ ...values, note })}
      />
    </>
  );
}
