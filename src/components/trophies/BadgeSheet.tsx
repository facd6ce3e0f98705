import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Trophy } from '../../api/generated/trophiesApi';
import type { DistrictId } from '../../config/districts';
import { colors } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { Button } from '../common/Button';
import { PopIn } from '../common/PopIn';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';
import { Section } from '../layout/Section';
import { Sheet } from '../layout/Sheet';
import { Medal } from './Medal';
import { RequirementProgress } from './RequirementProgress';

const MEDAL_SIZE = 148;

interface BadgeSheetProps {
  badge: Trophy;
  onClose: () => void;
}

export function BadgeSheet({ badge, onClose }: BadgeSheetProps): ReactElement {
  const { t } = useTranslation(['dorm', 'world']);
  const navigation = useNavigation();
  const { requirement, district, earnedAt, unlocks } = badge;

  function openDistrict(districtId: DistrictId): void {
    onClose();
    navigation.navigate('District', { districtId });
  }

  return (
    <Sheet
      isOpen
      title={badge.name}
      onClose={onClose}
      footer={
        requirement &&
        district && (
          <Button
            label={t('trophies.openDistrict', {
              name: t(`world:districts.${district}.name`),
            })}
            onPress={() => openDistrict(district)}
          />
        )
      }
    >
      <PopIn initialScale={0.5} style={styles.medal}>
        <Medal badge={badge} size={MEDAL_SIZE} />
      </PopIn>
      <ThemedText variant="bodyStrong" align="center">
        {badge.description}
      </ThemedText>
      {requirement && <RequirementProgress requirement={requirement} />}
      {earnedAt && (
        <ThemedText color={colors.primary} align="center">
          {t('trophies.earnedOn', { date: formatDate(earnedAt) })}
        </ThemedText>
      )}
      {unlocks.length > 0 && (
        <Section
          title={t(
            requirement ? 'trophies.willUnlock' : 'trophies.hasUnlocked',
          )}
        >
          {unlocks.map(({ kind, name, art }) => (
            <RowCard
              key={name}
              art={art}
              title={name}
              subtitle={t(`trophies.unlockKinds.${kind}`)}
            />
          ))}
        </Section>
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  medal: { alignItems: 'center' },
});
