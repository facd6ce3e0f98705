import { type ReactElement, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useFeedback } from '../../hooks/useFeedback';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { type Toast, toastExpired } from '../../store/toastsSlice';
import type { ArtName } from '../../theme/art.generated';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { PopIn } from '../common/PopIn';
import { ThemedText } from '../common/ThemedText';

const TONES: Record<
  Toast['tone'],
  { art: ArtName; backgroundColor: string; durationMs: number }
> = {
  reward: {
    art: 'glowing_star',
    backgroundColor: colors.white,
    durationMs: 2500,
  },
  success: {
    art: 'check_mark_button',
    backgroundColor: colors.white,
    durationMs: 2500,
  },
  error: { art: 'warning', backgroundColor: colors.error, durationMs: 6000 },
};

function ToastPill({ toast }: { toast: Toast }): ReactElement {
  const dispatch = useAppDispatch();
  const playFeedback = useFeedback();
  const { art, backgroundColor, durationMs } = TONES[toast.tone];

  useAnnouncement(toast.message);
  useEffect(() => {
    if (toast.tone === 'reward') {
      playFeedback('reward');
    }
    const timer = setTimeout(
      () => dispatch(toastExpired(toast.id)),
      durationMs,
    );
    return () => clearTimeout(timer);
  }, [dispatch, durationMs, playFeedback, toast]);

  return (
    <PopIn style={[styles.pill, { backgroundColor }]}>
      <Art name={art} size={sizes.artSmall} />
      <ThemedText
        role="alert"
        variant="bodyStrong"
        color={colors.textOnAccent}
        style={styles.message}
      >
        {toast.message}
      </ThemedText>
    </PopIn>
  );
}

/** Shows one short message at a time over the header. It never takes a touch. */
export function ToastHost(): ReactElement {
  const toast = useAppSelector(state => state.toasts.at(0));
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.layer, { top: insets.top + spacing.xs }]}>
      {toast && <ToastPill key={toast.id} toast={toast} />}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  pill: {
    width: '100%',
    maxWidth: sizes.maxContentWidth - 2 * spacing.lg,
    minHeight: sizes.control,
    justifyContent: 'center',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.md,
    paddingRight: spacing.lg,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    boxShadow: `0 4px 16px ${colors.shade}`,
  },
  message: { flexShrink: 1 },
});
