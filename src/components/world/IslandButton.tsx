import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  DISTRICT_IDS,
  type DistrictId,
  DISTRICTS,
} from '../../config/districts';
import { colors, radii, spacing } from '../../theme/tokens';
import { CountBadge } from '../common/CountBadge';
import { Floating } from '../common/Floating';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Island } from './Island';

interface IslandButtonProps {
  districtId: DistrictId;
  questCount: number;
  width: number;
  left: number;
  top: number;
}

export function IslandButton({
  districtId,
  questCount,
  width,
  left,
  top,
}: IslandButtonProps): ReactElement {
  const { t } = useTranslation('world');
  const navigation = useNavigation();
  const name = t(`districts.${districtId}.name`);

  return (
    <SpringPressable
      aria-label={
        questCount > 0
          ? `${name}, ${t('questCount', { count: questCount })}`
          : name
      }
      onPress={() => navigation.navigate('District', { districtId })}
      style={[styles.button, { left, top }]}
    >
      <Floating durationMs={2400 + 300 * DISTRICT_IDS.indexOf(districtId)}>
        <Island districtId={districtId} width={width} />
      </Floating>
      <View
        style={[styles.label, { borderColor: DISTRICTS[districtId].color }]}
      >
        <ThemedText
          variant="subheading"
          numberOfLines={1}
          maxFontSizeMultiplier={1.2}
        >
          {name}
        </ThemedText>
        <CountBadge count={questCount} style={styles.badge} />
      </View>
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  button: { position: 'absolute', alignItems: 'center' },
  label: {
    position: 'absolute',
    bottom: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.pill,
    borderWidth: 2,
    backgroundColor: colors.background,
  },
  badge: { position: 'absolute', top: -spacing.md, right: -spacing.sm },
});
