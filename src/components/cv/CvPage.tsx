import { useNavigation } from '@react-navigation/native';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  CvContent,
  CvLimits,
  CvSectionKind,
} from '../../api/generated/cvApi';
import { colors } from '../../theme/tokens';
import {
  findSection,
  hasContent,
  moveItemUp,
  saveSection,
  SECTION_ART,
  SECTION_KINDS,
} from '../../utils/cv/cvSections';
import { Chip } from '../common/Chip';
import { IconButton } from '../common/IconButton';
import { RowCard } from '../common/RowCard';
import { TextField } from '../forms/TextField';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { CvFillButton } from './CvFillButton';

interface CvOutlineProps {
  cv: CvContent;
  limits: CvLimits;
  onChange: (cv: CvContent) => void;
}

export function CvOutline({
  cv,
  limits,
  onChange,
}: CvOutlineProps): ReactElement {
  const { t } = useTranslation('cv');
  const navigation = useNavigation();
  const missingKinds = SECTION_KINDS.filter(
    kind => !cv.sections.some(section => section.kind === kind),
  );

  function addSection(kind: CvSectionKind): void {
    onChange(saveSection(cv, findSection(cv, kind)));
    navigation.navigate('CvSection', { kind });
  }

  return (
    <>
      <CvFillButton cv={cv} limits={limits} onChange={onChange} />
      <Section
        title={t('workshop.sections')}
        note={t('workshop.startedCount', {
          count: cv.sections.filter(hasContent).length,
          total: cv.sections.length,
        })}
      >
        {cv.sections.map((section, index) => {
          const name = t(`sections.${section.kind}.name`);
          const excerpt = (
            section.text || section.entries.map(entry => entry.title).join(', ')
          ).split('\n')[0];
          return (
            <Row key={section.kind}>
              <RowCard
                art={SECTION_ART[section.kind]}
                accentColor={hasContent(section) ? colors.success : colors.blue}
                title={name}
                subtitle={
                  hasContent(section)
                    ? t('workshop.excerpt', { text: excerpt.slice(0, 40) })
                    : t(`sections.${section.kind}.summary`)
                }
                onPress={() =>
                  navigation.navigate('CvSection', { kind: section.kind })
                }
                style={styles.sectionCard}
              />
              <IconButton
                icon={ArrowUp}
                label={t('moveUp', { name })}
                isDisabled={index === 0}
                onPress={() =>
                  onChange({ ...cv, sections: moveItemUp(cv.sections, index) })
                }
              />
            </Row>
          );
        })}
        <Row isWrapping>
          {missingKinds.map(kind => (
            <Chip
              key={kind}
              label={t('workshop.addSection', {
                name: t(`sections.${kind}.name`).toLowerCase(),
              })}
              trailingIcon={Plus}
              onPress={() => addSection(kind)}
            />
          ))}
        </Row>
      </Section>
      <Section title={t('details.title')}>
        <TextField
          label={t('details.name')}
          autoComplete="name"
          maxLength={limits.maxLineLength}
          value={cv.fullName}
          onChangeText={fullName => onChange({ ...cv, fullName })}
        />
        <TextField
          label={t('details.contact')}
          hint={t('details.contactHint')}
          autoCapitalize="none"
          maxLength={limits.maxLineLength}
          value={cv.contact}
          onChangeText={contact => onChange({ ...cv, contact })}
        />
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  sectionCard: { flex: 1 },
});
