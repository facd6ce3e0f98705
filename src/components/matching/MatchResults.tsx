import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MatchResult } from '../../api/generated/matchingApi';
import { INTEREST_APPEARANCE } from '../../config/interests';
import { colors, spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';
import { Section } from '../layout/Section';
import { InterestChart } from './InterestChart';
import { MatchCard } from './MatchCard';

const HEADLINE_INTEREST_COUNT = 2;

export function MatchResults({
  result,
}: {
  result: MatchResult;
}): ReactElement {
  const { t } = useTranslation('matching');
  const navigation = useNavigation();
  const { topInterests, matches, surprises } = result;
  const names = topInterests
    .slice(0, HEADLINE_INTEREST_COUNT)
    .map(({ interest }) => t(`interests.${interest}.name`));
  const isLevel = names.length === 0;

  return (
    <>
      <View>
        <ThemedText align="center">{t('results.eyebrow')}</ThemedText>
        <ThemedText role="heading" variant="title" align="center">
          {isLevel ? t('results.evenTitle') : names.join(' + ')}
        </ThemedText>
      </View>
      <Card style={styles.chartCard}>
        <InterestChart scores={result.scores} />
      </Card>
      {isLevel ? (
        <ThemedText align="center">{t('results.evenMessage')}</ThemedText>
      ) : (
        <>
          <Section title={t('results.matches')}>
            {matches.map(match => (
              <MatchCard key={match.career.id} match={match} />
            ))}
          </Section>
          {surprises.length > 0 && (
            <Section
              title={t('results.surprises')}
              note={t('results.surprisesNote')}
            >
              {surprises.map(match => (
                <MatchCard key={match.career.id} match={match} />
              ))}
            </Section>
          )}
          <Section title={t('results.interests')}>
            {topInterests.map(({ interest, likedCardTexts }) => {
              const { art, color } = INTEREST_APPEARANCE[interest];
              return (
                <RowCard
                  key={interest}
                  art={art}
                  accentColor={color}
                  title={t(`interests.${interest}.name`)}
                  subtitle={t(`interests.${interest}.description`)}
                >
                  {likedCardTexts.length > 0 && (
                    <ThemedText variant="captionStrong" color={color}>
                      {t('results.likedCard', { text: likedCardTexts[0] })}
                    </ThemedText>
                  )}
                </RowCard>
              );
            })}
          </Section>
        </>
      )}
      <Button
        variant={isLevel ? 'primary' : 'secondary'}
        icon={RotateCcw}
        label={t('results.retake')}
        onPress={() => navigation.navigate('InterestQuiz')}
      />
      <Button
        variant="link"
        label={t('results.browse')}
        onPress={() => navigation.navigate('CareerBrowser')}
      />
      <ThemedText variant="caption" color={colors.textMuted}>
        {t('results.takenOn', { date: formatDate(result.completedAt) })}{' '}
        {t('results.credit')}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  chartCard: { paddingHorizontal: 0, paddingVertical: spacing.md },
});
