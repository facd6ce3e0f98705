import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { LeagueTableRow } from '../../api/generated/leagueTablesApi';
import { colors, spacing } from '../../theme/tokens';
import { formatFigure } from '../../utils/courses/courseFigures';
import { Card } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { RankBadge } from './RankBadge';

const MAX_SCORE = 100;

interface LeagueRowProps {
  row: LeagueTableRow;
  onPress: () => void;
}

export function LeagueRow({ row, onPress }: LeagueRowProps): ReactElement {
  const { t } = useTranslation('courses');

  return (
    <Card onPress={onPress} style={styles.card}>
      <Row gap={spacing.md}>
        <RankBadge rank={row.rank} />
        <View style={styles.name}>
          <ThemedText variant="subheading">{row.providerName}</ThemedText>
          <Footnote>{row.town}</Footnote>
        </View>
        {row.score !== null && (
          <ThemedText
            variant="heading"
            color={colors.lilac}
            aria-label={`${t('league.score')} ${row.score}`}
          >
            {row.score.toFixed(1)}
          </ThemedText>
        )}
      </Row>
      {row.score !== null && (
        <>
          <ProgressBar
            fraction={row.score / MAX_SCORE}
            label={t('league.score')}
            color={colors.violet}
          />
          <View style={styles.figures}>
            {(['continuation', 'employment', 'earnings'] as const).map(name => (
              <View key={name}>
                <ThemedText variant="captionStrong">
                  {formatFigure(name, row[name] ?? 0)}
                </ThemedText>
                <Footnote>{t(`league.${name}`)}</Footnote>
              </View>
            ))}
          </View>
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.md },
  name: { flex: 1 },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.xs,
  },
});
