import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SKILL_APPEARANCE, type SkillId } from '../../config/skills';
import { Tag } from '../common/Tag';
import { Row } from '../layout/Row';

export function SkillTags({
  skills,
  isCentered = false,
}: {
  skills: SkillId[];
  isCentered?: boolean;
}): ReactElement {
  const { t } = useTranslation();
  return (
    <Row isWrapping style={isCentered && styles.centered}>
      {skills.map(skill => (
        <Tag
          key={skill}
          label={t(`skills.${skill}`)}
          {...SKILL_APPEARANCE[skill]}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ centered: { justifyContent: 'center' } });
