import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, useContext } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  type ScrollView,
  type StyleProp,
  StyleSheet,
  View,
  type ViewStyle,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors, sizes, spacing } from '../../theme/tokens';
import { OfflineBanner } from '../feedback/OfflineBanner';
import { Backdrop, type BackdropStyle } from './Backdrop';
import { FormScrollView } from './FormScrollView';
import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

/** On Android, MainActivity already resizes the window for the keyboard. */
const KEYBOARD_BEHAVIOR = Platform.OS === 'ios' ? 'padding' : undefined;

interface ScreenProps extends ScreenHeaderProps {
  children: ReactNode;
  backdrop?: BackdropStyle;
  /** Stays below the content and above the keyboard. Holds the screen's main action. */
  footer?: ReactNode;
  /** False for a screen that holds its own list or fills the height. */
  isScrollable?: boolean;
  scrollRef?: Ref<ScrollView>;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The frame of every screen: backdrop, safe areas, header, offline banner, margins and keyboard. */
export function Screen({
  children,
  backdrop,
  footer,
  isScrollable = true,
  scrollRef,
  contentStyle,
  ...headerProps
}: ScreenProps): ReactElement {
  const insets = useSafeAreaInsets();
  const isAboveTabBar = useContext(BottomTabBarHeightContext) !== undefined;
  const bottomInset = isAboveTabBar ? 0 : insets.bottom;
  const contentInset = footer ? 0 : bottomInset;

  return (
    <View style={[styles.screen, { paddingTop: insets.top }]}>
      {backdrop && <Backdrop backdrop={backdrop} />}
      <View style={styles.column}>
        <ScreenHeader {...headerProps} />
        <OfflineBanner />
      </View>
      <KeyboardAvoidingView behavior={KEYBOARD_BEHAVIOR} style={styles.fill}>
        {isScrollable ? (
          <FormScrollView
            ref={scrollRef}
            contentContainerStyle={[
              styles.column,
              styles.scrollContent,
              { paddingBottom: contentInset + spacing.lg },
              contentStyle,
            ]}
          >
            {children}
          </FormScrollView>
        ) : (
          <View
            style={[
              styles.column,
              styles.fixedContent,
              { paddingBottom: contentInset },
              contentStyle,
            ]}
          >
            {children}
          </View>
        )}
        {footer && (
          <View
            style={[
              styles.column,
              styles.footer,
              { paddingBottom: Math.max(bottomInset, spacing.md) },
            ]}
          >
            {footer}
          </View>
        )}
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden', backgroundColor: colors.background },
  fill: { flex: 1 },
  column: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    alignSelf: 'center',
    paddingHorizontal: spacing.lg,
  },
  scrollContent: { flexGrow: 1, gap: spacing.md, paddingTop: spacing.xs },
  fixedContent: { flex: 1, gap: spacing.md, paddingTop: spacing.xs },
  footer: { gap: spacing.sm, paddingTop: spacing.sm },
});
