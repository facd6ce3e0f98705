import CloudOff from 'lucide-react-native/icons/cloud-off';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { selectIsOffline } from '../../store/connectionSlice';
import type { RootState } from '../../store/createStore';
import { useAppSelector } from '../../store/hooks';
import { selectUnsyncedWriteCount } from '../../store/writeQueue/writeQueueSlice';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';

export function selectIsBannerVisible(state: RootState): boolean {
  return selectIsOffline(state) && state.session.profile !== null;
}

export function OfflineBanner(): ReactElement | null {
  const { t } = useTranslation();
  const isVisible = useAppSelector(selectIsBannerVisible);
  const writeCount = useAppSelector(selectUnsyncedWriteCount);
  // Nothing that staff read is stored on the device.
  const hasSavedData = useAppSelector(
    state => state.session.profile?.role === 'student',
  );
  if (!isVisible) {
    return null;
  }

  return (
    <View accessible role="status" style={styles.banner}>
      <CloudOff
        color={colors.textOnAccent}
        size={sizes.iconSmall}
        strokeWidth={2.5}
      />
      <ThemedText
        variant="captionStrong"
        color={colors.textOnAccent}
        style={styles.text}
      >
        {writeCount === 0
          ? t(hasSavedData ? 'states.offline' : 'states.offlineWithoutData')
          : t('states.offlineWithChanges', { count: writeCount })}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    marginBottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs + 2,
    borderRadius: radii.control,
    backgroundColor: colors.warning,
  },
  text: { flexShrink: 1 },
});
