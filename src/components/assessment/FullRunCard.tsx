import { Fragment, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ExerciseKind } from '../../api/generated/assessmentsApi';
import type { ArtName } from '../../theme/art.generated';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';
import { RoomWall } from '../interviews/RoomWall';
import { EXERCISE_KINDS } from './exercises';

export const EXERCISE_ART: Record<ExerciseKind, ArtName> = {
  in_tray: 'inbox_tray',
  group: 'speech_balloon',
  presentation: 'bar_chart',
};

const STOP_SIZE = 64;

/** Shows the three exercises of a full run as a path. */
export function FullRunCard(): ReactElement {
  const { t } = useTranslation('interviews');
  return (
    <RoomWall formatId="competency" style={styles.card}>
      <ThemedText variant="heading">{t('centre.fullRun')}</ThemedText>
      <View style={styles.path}>
        {EXERCISE_KINDS.map((kind, index) => (
          <Fragment key={kind}>
            {index > 0 && <View style={styles.link} />}
            <View style={styles.stop}>
              <View style={styles.disc}>
                <Art name={EXERCISE_ART[kind]} size={sizes.art - 6} />
              </View>
              <ThemedText
                variant="captionStrong"
                align="center"
                maxFontSizeMultiplier={1.2}
              >
                {t(`exercises.${kind}.name`)}
              </ThemedText>
            </View>
          </Fragment>
        ))}
      </View>
      <ThemedText>{t('centre.fullRunMessage')}</ThemedText>
    </RoomWall>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.lg },
  path: { flexDirection: 'row' },
  stop: { alignItems: 'center', gap: spacing.xs },
  disc: {
    width: STOP_SIZE,
    height: STOP_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.primary,
    backgroundColor: colors.surface,
  },
  link: {
    flex: 1,
    height: spacing.xs,
    marginTop: STOP_SIZE / 2,
    marginHorizontal: spacing.xs,
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
});
