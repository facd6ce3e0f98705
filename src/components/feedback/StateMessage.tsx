import type { ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art, type ArtReference } from '../common/Art';
import { Button } from '../common/Button';
import { Glim, type GlimPose } from '../common/Glim';
import { ThemedText } from '../common/ThemedText';

interface StateMessageProps {
  /** Without `art`, the picture is Glim in `pose`. */
  art?: ArtReference;
  pose?: GlimPose;
  title: string;
  message?: string;
  action?: { label: string; onPress: () => void };
}

/** An empty, error or finished state: a picture, a line and at most one action. It scrolls where it does not fit. */
export function StateMessage({
  art,
  pose = 'think',
  title,
  message,
  action,
}: StateMessageProps): ReactElement {
  useAnnouncement(title);
  return (
    <ScrollView
      alwaysBounceVertical={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.container}
    >
      <View style={styles.halo}>
        {art === undefined ? (
          <Glim pose={pose} size={128} />
        ) : (
          <Art name={art} size={92} />
        )}
      </View>
      <ThemedText role="heading" variant="heading" align="center">
        {title}
      </ThemedText>
      {message !== undefined && (
        <ThemedText
          color={colors.textMuted}
          align="center"
          style={styles.message}
        >
          {message}
        </ThemedText>
      )}
      {action && <Button {...action} style={styles.action} />}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    padding: spacing.lg,
  },
  halo: {
    width: 144,
    height: 144,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.glass,
  },
  message: { maxWidth: sizes.maxDialogWidth },
  action: { minWidth: 180, marginTop: spacing.md },
});
