import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { InterviewFormatId } from '../../api/generated/interviewsApi';
import { roomPalettes } from '../../theme/interviewPalette';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { ThemedText } from '../common/ThemedText';
import { RoomWall } from './RoomWall';

interface RoomDoorProps {
  formatId: InterviewFormatId;
  name: string;
  summary: string;
  personArt: string;
  objectArt: string;
  doneCount: number;
  totalCount: number;
  onPress: () => void;
}

export function RoomDoor({
  formatId,
  name,
  summary,
  personArt,
  objectArt,
  doneCount,
  totalCount,
  onPress,
}: RoomDoorProps): ReactElement {
  const { t } = useTranslation('interviews');
  const progressText = t('rooms.progress', { doneCount, totalCount });

  return (
    <Card
      onPress={onPress}
      accessibilityLabel={`${name}. ${summary} ${progressText}`}
      style={styles.card}
    >
      <RoomWall formatId={formatId} style={styles.doorway}>
        <Art name={personArt} size={76} />
      </RoomWall>
      <Art name={objectArt} size={sizes.art - 8} style={styles.object} />
      <View style={styles.text}>
        <ThemedText variant="subheading" maxFontSizeMultiplier={1.4}>
          {name}
        </ThemedText>
        <ThemedText variant="caption" color={colors.textMuted}>
          {summary}
        </ThemedText>
      </View>
      <ProgressBar
        fraction={doneCount / totalCount}
        label={progressText}
        color={roomPalettes[formatId].accent}
        height={6}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1, padding: spacing.md },
  doorway: {
    height: 88,
    alignItems: 'center',
    justifyContent: 'flex-end',
    borderRadius: radii.small,
    borderTopLeftRadius: 64,
    borderTopRightRadius: 64,
  },
  object: { position: 'absolute', top: spacing.sm, right: spacing.sm },
  text: { flexGrow: 1 },
});
