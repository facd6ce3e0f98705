import { endOfDay } from 'date-fns/endOfDay';
import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { TrackedApplication } from '../../api/generated/apprenticeshipTrackerApi';
import { STAGE_APPEARANCE } from '../../config/apprenticeships';
import { colors, spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { ArtTile } from '../common/ArtTile';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface ApplicationCardProps {
  application: TrackedApplication;
  onPress: () => void;
}

export function ApplicationCard({
  application,
  onPress,
}: ApplicationCardProps): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const { title, employer, stage, closingDate, notes } = application;
  const { art, color } = STAGE_APPEARANCE[stage];

  return (
    <Card onPress={onPress} style={styles.card}>
      <ArtTile name={art} color={color} />
      <View style={styles.text}>
        <ThemedText variant="bodyStrong" maxFontSizeMultiplier={1.6}>
          {title}
        </ThemedText>
        <ThemedText variant="caption" color={colors.textMuted}>
          {employer}
        </ThemedText>
        <Row isWrapping gap={spacing.xs}>
          <Tag label={t(`stages.${stage}`)} color={color} isSolid />
          {stage === 'interested' && closingDate !== null && (
            <Tag
              label={t(
                isPast(endOfDay(parseISO(closingDate)))
                  ? 'tracker.closed'
                  : 'tracker.closes',
                { date: formatShortDate(closingDate) },
              )}
              color={colors.warning}
            />
          )}
        </Row>
        {notes !== '' && (
          <ThemedText variant="caption" numberOfLines={2}>
            {notes}
          </ThemedText>
        )}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', gap: spacing.md, padding: spacing.md },
  text: { flex: 1, gap: spacing.xs },
});
