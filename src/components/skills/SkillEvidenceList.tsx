import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { type Skill, skillsApi } from '../../api/generated/skillsApi';
import { SKILL_APPEARANCE } from '../../config/skills';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { colors, spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { QueryContent } from '../feedback/QueryContent';
import { Skeleton } from '../feedback/Skeleton';
import { Row } from '../layout/Row';

export function SkillEvidenceList({ skill }: { skill: Skill }): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const query = useCachedQuery(skillsApi.endpoints.listSkillEvidence, {
    skill,
  });

  return (
    <QueryContent query={query} skeleton={<Skeleton blockHeights={[120]} />}>
      {({ items }) =>
        items.length === 0 ? (
          <Notice message={t('skill.noEvidence')} />
        ) : (
          <Card style={styles.card}>
            {items.map(({ title, xp, occurredOn }, index) => (
              <Row key={index} accessible>
                <View style={styles.text}>
                  <ThemedText>{title}</ThemedText>
                  <ThemedText variant="caption" color={colors.textMuted}>
                    {formatShortDate(occurredOn)}
                  </ThemedText>
                </View>
                <Tag
                  label={t('common:rewards.xp', { xp })}
                  color={SKILL_APPEARANCE[skill].color}
                  isSolid
                />
              </Row>
            ))}
          </Card>
        )
      }
    </QueryContent>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md },
  text: { flex: 1 },
});
