import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { Glim, type GlimPose } from './Glim';
import { SpeechBubble } from './SpeechBubble';

interface GlimPromptProps {
  text: string;
  pose?: GlimPose;
}

/** Glim introducing the content below. */
export function GlimPrompt({
  text,
  pose = 'hello',
}: GlimPromptProps): ReactElement {
  return (
    <View style={styles.prompt}>
      <SpeechBubble portrait={<Glim pose={pose} size={80} />} text={text} />
    </View>
  );
}

const styles = StyleSheet.create({
  prompt: { marginBottom: spacing.sm },
});
