import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PetCare, PetSummary } from '../../api/generated/petsApi';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { colors, sizes, spacing } from '../../theme/tokens';
import { isFedOn } from '../../utils/pets/petSchedule';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ProgressBar } from '../common/ProgressBar';
import { SpringPressable } from '../common/SpringPressable';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Price } from '../dorm/Price';
import { Row } from '../layout/Row';
import type { PetMood } from './PetFace';
import { RenamePetSheet } from './RenamePetSheet';

interface PetCardProps {
  care: PetCare;
  pet: PetSummary;
  mood: PetMood;
  onFeed: () => void;
}

export function PetCard({
  care,
  pet,
  mood,
  onFeed,
}: PetCardProps): ReactElement {
  const { t } = useTranslation('dorm');
  const [isRenaming, setIsRenaming] = useState(false);
  const status = t(`pet.moods.${mood}`, { name: pet.name });
  const happiness = { happiness: pet.happiness, max: care.maxHappiness };
  useAnnouncement(mood === 'eating' ? status : undefined);

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <SpringPressable
          aria-label={t('pet.renameLabel', { status })}
          hitSlop={spacing.md}
          onPress={() => setIsRenaming(true)}
        >
          <Row gap={spacing.xs}>
            <ThemedText
              maxFontSizeMultiplier={1.4}
              variant="bodyStrong"
              style={styles.name}
            >
              {status}
            </ThemedText>
            <View>
              <Pencil color={colors.textMuted} size={sizes.iconSmall} />
            </View>
          </Row>
        </SpringPressable>
        <Row>
          <ProgressBar
            fraction={pet.happiness / care.maxHappiness}
            label={t('pet.happinessLabel', happiness)}
            color={colors.pink}
            style={styles.bar}
          />
          <ThemedText
            maxFontSizeMultiplier={1.4}
            aria-hidden
            variant="caption"
            color={colors.textMuted}
          >
            {t('pet.happiness', happiness)}
          </ThemedText>
        </Row>
      </View>
      {isFedOn(pet, new Date()) ? (
        <Tag label={t('pet.fed')} icon={Check} color={colors.success} />
      ) : (
        <Button
          isCompact
          label={t('pet.feed')}
          accessibilityLabel={t('pet.feedLabel', {
            name: pet.name,
            price: care.mealPrice,
          })}
          trailing={
            <Price amount={care.mealPrice} color={colors.textOnAccent} />
          }
          onPress={onFeed}
        />
      )}
      {isRenaming && (
        <RenamePetSheet
          pet={pet}
          maxLength={care.maxNameLength}
          onClose={() => setIsRenaming(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  status: { flex: 1, gap: spacing.xs },
  name: { flexShrink: 1 },
  bar: { flex: 1 },
});
