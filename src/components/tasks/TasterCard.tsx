import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Taster } from '../../api/generated/activitiesApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { findCurrentDay, type TasterDay } from '../../utils/tasks/tasterDays';
import { ArtTile } from '../common/ArtTile';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { getSectorColor } from './sectorColors';

export function TasterCard({
  taster,
  days,
}: {
  taster: Taster;
  days: TasterDay[];
}): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const currentDay = findCurrentDay(days);
  const isNextDayOpen = currentDay?.status === 'open' && currentDay.number > 1;

  return (
    <Card
      outlineColor={isNextDayOpen ? colors.primary : undefined}
      onPress={() => navigation.navigate('Taster', { tasterId: taster.id })}
    >
      <Row gap={spacing.md}>
        <ArtTile
          name={taster.art}
          size={72}
          color={getSectorColor(taster.sectorIds[0])}
        />
        <View style={styles.fill}>
          <ThemedText variant="heading">{taster.subject}</ThemedText>
          <ThemedText variant="caption" color={colors.textMuted}>
            {taster.brief}
          </ThemedText>
        </View>
      </Row>
      <Row gap={spacing.xs}>
        {days.map(day => (
          <View
            key={day.number}
            style={[
              styles.segment,
              day.status === 'completed' && styles.completedSegment,
            ]}
          />
        ))}
        <ThemedText
          variant="captionStrong"
          align="right"
          color={isNextDayOpen ? colors.primary : colors.textMuted}
          style={styles.fill}
        >
          {currentDay
            ? t(`taster.status.${currentDay.status}`, {
                number: currentDay.number,
              })
            : t('taster.finished')}
        </ThemedText>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  segment: {
    width: spacing.xl,
    height: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceSunken,
  },
  completedSegment: { backgroundColor: colors.success },
});
