import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { CountBadge } from './CountBadge';
import { SpringPressable } from './SpringPressable';
import { ThemedText } from './ThemedText';

interface SegmentedTabsProps<Value extends string> {
  tabs: readonly { value: Value; label: string; badgeCount?: number }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  tabs,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactElement {
  return (
    <View role="tablist" style={styles.track}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        return (
          <SpringPressable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            aria-label={
              tab.badgeCount ? `${tab.label}, ${tab.badgeCount}` : undefined
            }
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selectedTab]}
          >
            <ThemedText
              variant="captionStrong"
              align="center"
              style={styles.label}
              maxFontSizeMultiplier={1.3}
              color={isSelected ? colors.textOnAccent : colors.textMuted}
            >
              {tab.label}
            </ThemedText>
            <CountBadge count={tab.badgeCount ?? 0} />
          </SpringPressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    flexDirection: 'row',
    padding: 2,
    borderRadius: radii.control,
    backgroundColor: colors.shade,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control - 2,
  },
  label: { flexShrink: 1 },
  selectedTab: { backgroundColor: colors.white },
});
