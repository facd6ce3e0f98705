import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art, type ArtReference } from './Art';
import { ThemedText } from './ThemedText';

const DISC_SIZE = 56;

const STATUS_COLORS = {
  done: { face: colors.success, edge: colors.successEdge },
  current: { face: colors.primary, edge: colors.primaryEdge },
  later: { face: colors.secondary, edge: colors.secondaryEdge },
};

export interface TrailStep {
  art: ArtReference;
  title: string;
  detail: string;
  status: keyof typeof STATUS_COLORS;
}

/** The stages of a process as a vertical path. The stages are not controls. */
export function StepTrail({ steps }: { steps: TrailStep[] }): ReactElement {
  const { t } = useTranslation();
  return (
    <View>
      {steps.map(({ art, title, detail, status }, index) => (
        <View
          key={title}
          accessible
          role="img"
          aria-label={t(`steps.${status}`, { title, detail })}
          style={styles.step}
        >
          <View style={styles.track}>
            <View
              style={[
                styles.edge,
                { backgroundColor: STATUS_COLORS[status].edge },
              ]}
            >
              <View
                style={[
                  styles.disc,
                  { backgroundColor: STATUS_COLORS[status].face },
                ]}
              >
                <Art name={art} size={DISC_SIZE * 0.66} />
              </View>
              {status === 'done' && (
                <View style={styles.tick}>
                  <Check
                    color={colors.successEdge}
                    size={sizes.iconSmall}
                    strokeWidth={3.5}
                  />
                </View>
              )}
            </View>
            {index < steps.length - 1 && (
              <View
                style={[styles.line, status === 'done' && styles.travelledLine]}
              />
            )}
          </View>
          <View style={styles.text}>
            <ThemedText
              variant="subheading"
              color={status === 'current' ? colors.primary : colors.text}
            >
              {title}
            </ThemedText>
            <ThemedText variant="caption" color={colors.lilac}>
              {detail}
            </ThemedText>
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  step: { flexDirection: 'row', gap: spacing.lg },
  track: { alignItems: 'center' },
  edge: { zIndex: 1, paddingBottom: spacing.xs, borderRadius: radii.pill },
  disc: {
    width: DISC_SIZE,
    height: DISC_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
  tick: {
    position: 'absolute',
    right: -spacing.xs,
    bottom: 0,
    padding: 3,
    borderRadius: radii.pill,
    backgroundColor: colors.white,
  },
  line: {
    flex: 1,
    width: spacing.sm,
    minHeight: spacing.lg,
    backgroundColor: colors.glass,
  },
  travelledLine: { backgroundColor: colors.success },
  text: { flex: 1, gap: 2, paddingVertical: spacing.sm },
});
