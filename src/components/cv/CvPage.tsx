import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type {
  CvContent,
  CvLimits,
  CvSectionKind,
} from '../../api/generated/cvApi';
import { useStableCallback } from '../../hooks/useStableCallback';
import { sceneColors } from '../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import {
  findSection,
  moveItemUp,
  saveSection,
  SECTION_ART,
  SECTION_KINDS,
} from '../../utils/cv/cvSections';
import { Chip } from '../common/Chip';
import { Row } from '../layout/Row';
import { CvPageHeader } from './CvPageHeader';
import { CvPageSection } from './CvPageSection';

interface CvPageProps {
  cv: CvContent;
  limits: CvLimits;
  onChange: (cv: CvContent) => void;
}

/** The CV as a page on a clipboard. A press on any part edits it. */
export function CvPage({ cv, limits, onChange }: CvPageProps): ReactElement {
  const { t } = useTranslation('cv');
  const navigation = useNavigation();
  const missingKinds = SECTION_KINDS.filter(
    kind => !cv.sections.some(section => section.kind === kind),
  );
  const moveSectionUp = useStableCallback((index: number) =>
    onChange({ ...cv, sections: moveItemUp(cv.sections, index) }),
  );

  function addSection(kind: CvSectionKind): void {
    onChange(saveSection(cv, findSection(cv, kind)));
    navigation.navigate('CvSection', { kind });
  }

  return (
    <>
      <View style={styles.board}>
        <View style={styles.paper}>
          <CvPageHeader
            details={cv}
            maxLength={limits.maxLineLength}
            onChange={details => onChange({ ...cv, ...details })}
          />
          {cv.sections.map((section, index) => (
            <CvPageSection
              key={section.kind}
              section={section}
              index={index}
              onMoveUp={moveSectionUp}
            />
          ))}
        </View>
        <View style={styles.clip}>
          <View style={styles.clipHole} />
        </View>
      </View>
      <Row isWrapping>
        {missingKinds.map(kind => (
          <Chip
            key={kind}
            label={t('workshop.addSection', {
              name: t(`sections.${kind}.name`).toLowerCase(),
            })}
            art={SECTION_ART[kind]}
            trailingIcon={Plus}
            onPress={() => addSection(kind)}
          />
        ))}
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  board: {
    marginTop: spacing.sm,
    padding: spacing.sm,
    paddingTop: spacing.md,
    borderRadius: radii.card,
    borderBottomWidth: sizes.buttonEdge,
    borderColor: sceneColors.woodEdge,
    backgroundColor: sceneColors.wood,
  },
  paper: {
    gap: spacing.sm,
    padding: spacing.sm + 2,
    paddingTop: spacing.lg,
    borderRadius: radii.control,
    backgroundColor: colors.paper,
  },
  clip: {
    position: 'absolute',
    top: -spacing.sm,
    alignSelf: 'center',
    width: 104,
    height: spacing.xxl - 2,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small + 2,
    borderBottomWidth: spacing.xs,
    borderColor: colors.borderStrong,
    backgroundColor: sceneColors.stone,
  },
  clipHole: {
    width: spacing.xxl,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.borderStrong,
  },
});
