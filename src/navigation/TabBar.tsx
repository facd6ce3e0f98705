import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, StyleSheet, View } from 'react-native';
import { Art } from '../components/common/Art';
import { CountBadge } from '../components/common/CountBadge';
import { Glim } from '../components/common/Glim';
import { SpringPressable } from '../components/common/SpringPressable';
import { ThemedText } from '../components/common/ThemedText';
import { useKeyboardHeight } from '../hooks/useKeyboardHeight';
import { useWorld } from '../hooks/useWorld';
import { colors, radii, sizes, spacing } from '../theme/tokens';
import type { TabRoutes } from './StudentTabs';

const TABS = {
  World: {
    labelKey: 'world',
    icon: <Art name="world_map" size={sizes.artSmall} />,
  },
  Quests: {
    labelKey: 'quests',
    icon: <Art name="bullseye" size={sizes.artSmall} />,
  },
  Guide: {
    labelKey: 'guide',
    icon: <Glim size={sizes.artSmall + spacing.xs} />,
  },
  House: {
    labelKey: 'house',
    icon: <Art name="trophy" size={sizes.artSmall} />,
  },
  Dorm: { labelKey: 'dorm', icon: <Art name="house" size={sizes.artSmall} /> },
} as const satisfies Record<keyof TabRoutes, unknown>;

export function TabBar({
  state,
  navigation,
  insets,
}: BottomTabBarProps): ReactElement | null {
  const { t } = useTranslation('world');
  const questCount = useWorld().data?.questCounts.total ?? 0;
  const isKeyboardOpen = useKeyboardHeight() > 0;
  // The keyboard covers the bar on iOS. On Android it would lift the bar into the form's space.
  if (isKeyboardOpen && Platform.OS === 'android') {
    return null;
  }

  return (
    <View
      style={[
        styles.bar,
        { paddingBottom: Math.max(insets.bottom - spacing.sm, spacing.sm) },
      ]}
    >
      <View role="tablist" style={styles.tabs}>
        {state.routes.map((route, index) => {
          const { labelKey, icon } = TABS[route.name as keyof TabRoutes];
          const label = t(`tabs.${labelKey}`);
          const isSelected = index === state.index;
          const badgeCount = route.name === 'Quests' ? questCount : 0;
          return (
            <SpringPressable
              key={route.key}
              role="tab"
              aria-selected={isSelected}
              aria-label={
                badgeCount > 0
                  ? `${label}, ${t('questCount', { count: badgeCount })}`
                  : label
              }
              onPress={() => navigation.navigate(route.name)}
              style={[styles.tab, isSelected && styles.selectedTab]}
            >
              <View style={styles.icon}>
                {icon}
                <CountBadge count={badgeCount} style={styles.badge} />
              </View>
              <ThemedText
                variant="captionStrong"
                maxFontSizeMultiplier={1.2}
                color={isSelected ? colors.text : colors.textMuted}
              >
                {label}
              </ThemedText>
            </SpringPressable>
          );
        })}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    alignItems: 'center',
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.surface,
    backgroundColor: colors.tabBar,
  },
  tabs: {
    width: '100%',
    maxWidth: sizes.maxContentWidth,
    flexDirection: 'row',
    paddingHorizontal: spacing.sm,
  },
  tab: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
  },
  selectedTab: { backgroundColor: colors.glass },
  icon: { height: sizes.artSmall, justifyContent: 'center' },
  badge: {
    position: 'absolute',
    top: -spacing.sm,
    left: spacing.xl - spacing.xs,
  },
});
