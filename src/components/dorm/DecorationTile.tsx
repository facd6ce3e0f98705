import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Decoration } from '../../api/generated/dormApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { Art } from '../common/Art';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Price } from './Price';

interface DecorationTileProps {
  decoration: Decoration;
  isSelected: boolean;
  onPress: () => void;
}

export function DecorationTile({
  decoration,
  isSelected,
  onPress,
}: DecorationTileProps): ReactElement {
  const { t } = useTranslation(['dorm', 'common']);
  const { name, art, requirement } = decoration;
  const price = decoration.isOwned ? null : decoration.price;
  const label = [
    name,
    price !== null && t('common:coins', { count: price }),
    requirement && t('locked'),
  ];

  return (
    <SpringPressable
      role="radio"
      aria-label={label.filter(Boolean).join(', ')}
      aria-checked={isSelected}
      onPress={onPress}
      style={[styles.tile, isSelected && styles.selectedTile]}
    >
      <Art name={art} style={requirement && styles.lockedArt} />
      <ThemedText
        maxFontSizeMultiplier={1.3}
        variant="captionStrong"
        align="center"
      >
        {name}
      </ThemedText>
      {price !== null && <Price amount={price} />}
      {requirement && (
        <Row gap={spacing.xs}>
          <Lock color={colors.lilac} size={sizes.iconSmall} />
          <ThemedText
            maxFontSizeMultiplier={1.3}
            variant="caption"
            color={colors.lilac}
          >
            {t('progress', requirement)}
          </ThemedText>
        </Row>
      )}
    </SpringPressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    paddingVertical: spacing.sm,
    paddingHorizontal: spacing.xs,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.transparent,
    backgroundColor: colors.surfaceRaised,
  },
  selectedTile: { borderColor: colors.primary },
  lockedArt: { opacity: 0.55 },
});
