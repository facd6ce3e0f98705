import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { spacing } from '../../../theme/tokens';
import { Art, type ArtReference } from '../../common/Art';
import { PopIn } from '../../common/PopIn';
import { ThemedText } from '../../common/ThemedText';
import { useSceneScale } from '../useSceneScale';

const ART_SIZE = 132;

interface QuestionSceneProps {
  art: ArtReference;
  question: string;
}

export function QuestionScene({
  art,
  question,
}: QuestionSceneProps): ReactElement {
  const sceneScale = useSceneScale();
  useAnnouncement(question);
  return (
    <PopIn key={question} style={styles.scene}>
      {sceneScale > 0.6 && <Art name={art} size={ART_SIZE * sceneScale} />}
      <ThemedText role="heading" variant="heading" align="center">
        {question}
      </ThemedText>
    </PopIn>
  );
}

const styles = StyleSheet.create({
  scene: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
  },
});
