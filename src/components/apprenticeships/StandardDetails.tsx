import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ApprenticeshipDetails } from '../../api/generated/apprenticeshipsApi';
import {
  type ApprenticeshipLevel,
  VACANCY_URLS,
} from '../../config/apprenticeships';
import { useNation } from '../../hooks/apprenticeships/useNation';
import { colors, spacing } from '../../theme/tokens';
import { formatDuration } from '../../utils/apprenticeships/formatDuration';
import { formatDate } from '../../utils/format';
import { CareerRow } from '../careers/CareerRow';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { RowCard } from '../common/RowCard';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { LevelSteps } from './LevelSteps';
import { LinkCard } from './LinkCard';

const ART_SIZE = 88;
const AGE_RESTRICTED_LEVEL = 7;

export function StandardDetails({
  standard,
}: {
  standard: ApprenticeshipDetails;
}): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const navigation = useNavigation();
  const nation = useNation();
  const { source } = standard;

  return (
    <>
      <Row gap={spacing.lg}>
        <Art name={standard.art} size={ART_SIZE} />
        <View style={styles.heading}>
          <ThemedText variant="captionStrong">{t('detail.eyebrow')}</ThemedText>
          <ThemedText role="heading" variant="heading">
            {standard.title}
          </ThemedText>
          {standard.includesDegree && (
            <Tag isSolid label={t('degree')} color={colors.success} />
          )}
        </View>
      </Row>
      <ThemedText>{standard.summary}</ThemedText>
      {nation !== 'england' && (
        <Notice
          message={t('detail.englandOnly', {
            nation: t(`guide.nations.${nation}.title`),
          })}
        />
      )}
      <Card>
        <LevelSteps level={standard.level as ApprenticeshipLevel} />
      </Card>
      <Card>
        <Row isWrapping style={styles.facts}>
          <View>
            <ThemedText variant="caption" color={colors.textMuted}>
              {t('detail.duration')}
            </ThemedText>
            <ThemedText variant="heading">
              {formatDuration(standard.durationMonths)}
            </ThemedText>
          </View>
          <View>
            <ThemedText variant="caption" color={colors.textMuted}>
              {t('detail.cost')}
            </ThemedText>
            <ThemedText variant="heading">{t('detail.free')}</ThemedText>
          </View>
        </Row>
        <ThemedText variant="caption" color={colors.textMuted}>
          {t('detail.paidJob')}
        </ThemedText>
      </Card>
      {standard.level === AGE_RESTRICTED_LEVEL && (
        <Notice message={t('detail.levelSevenFunding')} />
      )}
      {standard.careers.length > 0 && (
        <Section title={t('detail.careers')}>
          {standard.careers.map(career => (
            <CareerRow key={career.id} career={career} />
          ))}
        </Section>
      )}
      <Section title={t('detail.nextSteps')}>
        <LinkCard
          art="magnifying_glass_tilted_left"
          title={t('detail.vacancies')}
          subtitle={t(`detail.vacancySites.${nation}`)}
          url={VACANCY_URLS[nation]}
        />
        <LinkCard
          art="page_facing_up"
          title={t('detail.standard')}
          subtitle={`${source.name}, ${standard.reference}`}
          url={standard.url}
        />
        <RowCard
          art="light_bulb"
          accentColor={colors.lilac}
          title={t('detail.guide')}
          subtitle={t('detail.guideHint')}
          onPress={() => navigation.navigate('ApprenticeshipGuide')}
        />
      </Section>
      <ThemedText variant="caption" color={colors.textMuted}>
        {t('detail.source', {
          name: source.name,
          date: formatDate(source.checkedOn),
        })}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { flex: 1, alignItems: 'flex-start', gap: spacing.xs },
  facts: { justifyContent: 'space-between' },
});
