import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { GuideCard } from '../../api/generated/guideApi';
import { createTargetAction } from '../../navigation/navigationTarget';
import { spacing } from '../../theme/tokens';
import { ArtTile } from '../common/ArtTile';
import { RowCard } from '../common/RowCard';

export function GuideCardButton({ card }: { card: GuideCard }): ReactElement {
  const navigation = useNavigation();
  return (
    <RowCard
      leading={<ArtTile name={card.art} size={44} />}
      title={card.title}
      subtitle={card.subtitle}
      onPress={() => navigation.dispatch(createTargetAction(card))}
      style={styles.card}
    />
  );
}

const styles = StyleSheet.create({
  card: { padding: spacing.sm },
});
