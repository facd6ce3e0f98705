import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import {
  applyOpacity,
  colors,
  radii,
  sizes,
  spacing,
} from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';

const TONES = {
  info: { icon: Info, color: colors.blue },
  success: { icon: CircleCheck, color: colors.success },
  warning: { icon: TriangleAlert, color: colors.warning },
  error: { icon: CircleAlert, color: colors.error },
};

export type NoticeTone = keyof typeof TONES;

interface NoticeProps {
  tone?: NoticeTone;
  title?: string;
  message: string;
}

/** An inline message. Every tone but `info` is announced. */
export function Notice({
  tone = 'info',
  title,
  message,
}: NoticeProps): ReactElement {
  const { icon: Icon, color } = TONES[tone];
  useAnnouncement(tone === 'info' ? undefined : message);

  return (
    <View
      accessible
      role={tone === 'error' ? 'alert' : undefined}
      style={[
        styles.notice,
        {
          borderColor: applyOpacity(color, 0.45),
          backgroundColor: applyOpacity(color, 0.12),
        },
      ]}
    >
      <Icon color={color} size={sizes.icon} />
      <View style={styles.text}>
        {title !== undefined && (
          <ThemedText variant="bodyStrong">{title}</ThemedText>
        )}
        <ThemedText variant={tone === 'info' ? 'caption' : 'body'}>
          {message}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    gap: spacing.sm + 2,
    padding: spacing.md,
    borderRadius: radii.control,
    borderWidth: 1,
  },
  text: { flex: 1, justifyContent: 'center' },
});
