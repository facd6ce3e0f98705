import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { FormScrollView } from './FormScrollView';
import { ModalLayer } from './ModalLayer';

interface SheetProps {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  children: ReactNode;
  footer?: ReactNode;
}

export function Sheet({
  title,
  isOpen,
  onClose,
  children,
  footer,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();

  return (
    <ModalLayer
      label={title}
      isOpen={isOpen}
      onClose={onClose}
      position="flex-end"
    >
      <View
        style={[
          styles.sheet,
          {
            marginTop: insets.top + spacing.lg,
            paddingBottom: Math.max(insets.bottom, spacing.lg),
          },
        ]}
      >
        <View style={styles.header}>
          <ThemedText role="heading" variant="heading" style={styles.title}>
            {title}
          </ThemedText>
          <IconButton icon={X} label={t('actions.close')} onPress={onClose} />
        </View>
        <FormScrollView contentContainerStyle={styles.content}>
          {children}
        </FormScrollView>
        {footer && <View style={styles.footer}>{footer}</View>}
      </View>
    </ModalLayer>
  );
}

const styles = StyleSheet.create({
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.lg,
  },
  title: { flex: 1 },
  content: { gap: spacing.md, paddingHorizontal: spacing.lg },
  footer: {
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.lg,
  },
});
