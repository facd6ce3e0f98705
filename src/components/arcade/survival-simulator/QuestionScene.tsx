import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { sceneColors } from '../../../theme/arcadePalette';
import { radii, sizes, spacing } from '../../../theme/tokens';
import { Art, type ArtReference } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { GradientPanel } from '../GradientPanel';

const ART_SIZE = 132;

interface QuestionSceneProps {
  art: ArtReference;
  question: string;
}

/** Sets `question` in a room at night. On a short screen the picture moves beside the text. */
export function QuestionScene({
  art,
  question,
}: QuestionSceneProps): ReactElement {
  const { sceneScale, isShortScreen } = useSceneLayout();
  useAnnouncement(question);

  return (
    <GradientPanel
      stops={sceneColors.room}
      style={isShortScreen ? styles.shortRoom : styles.room}
    >
      {!isShortScreen && (
        <>
          <View style={styles.floor} />
          <Art name="window" size={sizes.control} style={styles.window} />
          <Art name="potted_plant" size={sizes.control} style={styles.plant} />
        </>
      )}
      <PopIn key={question} initialScale={0.5}>
        <Art
          name={art}
          size={isShortScreen ? sizes.control : ART_SIZE * sceneScale}
        />
      </PopIn>
      <ThemedText
        role="heading"
        variant={isShortScreen ? 'subheading' : 'heading'}
        align="center"
        style={styles.question}
      >
        {question}
      </ThemedText>
    </GradientPanel>
  );
}

const styles = StyleSheet.create({
  room: { gap: spacing.sm, paddingBottom: sizes.control + spacing.sm },
  shortRoom: {
    flexDirection: 'row',
    gap: spacing.sm,
    borderRadius: radii.card,
  },
  floor: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: spacing.xl,
    backgroundColor: sceneColors.woodEdge,
  },
  window: { position: 'absolute', top: spacing.xl, left: spacing.xl },
  plant: { position: 'absolute', right: spacing.sm, bottom: spacing.sm },
  question: { flexShrink: 1 },
});
