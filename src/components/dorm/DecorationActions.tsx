import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Decoration, DormSlot } from '../../api/generated/dormApi';
import { useFeedback } from '../../hooks/useFeedback';
import { useWorld } from '../../hooks/useWorld';
import { useWrite } from '../../hooks/useWrite';
import {
  assignSlotWrite,
  buyDecorationWrite,
} from '../../store/writes/dormWrites';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { RowCard } from '../common/RowCard';
import { Notice } from '../feedback/Notice';
import { Row } from '../layout/Row';
import { RequirementProgress } from '../trophies/RequirementProgress';
import { Price } from './Price';

interface DecorationActionsProps {
  decoration: Decoration;
  slot: DormSlot;
  onMove: (decoration: Decoration) => void;
  onDone: () => void;
}

/** What the player can do with `decoration` at `slot`: earn, buy, place, move or remove it. */
export function DecorationActions({
  decoration,
  slot,
  onMove,
  onDone,
}: DecorationActionsProps): ReactElement {
  const { t } = useTranslation('dorm');
  const playFeedback = useFeedback();
  const coinCount = useWorld().data?.stats.coins ?? 0;
  const assignSlot = useWrite(assignSlotWrite);
  const buyDecoration = useWrite(buyDecorationWrite);
  const { id, name, art, price, isOwned, requirement } = decoration;

  function setSlotContent(decorationId: string | null): void {
    assignSlot({ slotIndex: slot.index, body: { decorationId } });
    playFeedback('tap');
    onDone();
  }

  function startMove(): void {
    onMove(decoration);
    onDone();
  }

  function confirmPurchase(remainingCoins: number): void {
    buyDecoration({
      body: { decorationId: id, slotIndex: slot.index },
      remainingCoins,
    });
    playFeedback('correct');
    onDone();
  }

  if (requirement) {
    return (
      <RowCard art={art} title={name} subtitle={requirement.description}>
        <RequirementProgress requirement={requirement} />
      </RowCard>
    );
  }
  if (!isOwned && price !== null) {
    return price > coinCount ? (
      <Notice message={t('coinsNeeded', { count: price - coinCount })} />
    ) : (
      <Button
        label={t('room.buy', { name })}
        accessibilityLabel={t('room.buyLabel', { name, price })}
        trailing={<Price amount={price} color={colors.textOnAccent} />}
        onPress={() => confirmPurchase(coinCount - price)}
      />
    );
  }
  if (slot.decorationId !== id) {
    return (
      <Button label={t('room.place')} onPress={() => setSlotContent(id)} />
    );
  }
  return (
    <Row>
      <Button
        variant="secondary"
        label={t('room.remove')}
        onPress={() => setSlotContent(null)}
        style={styles.action}
      />
      <Button
        label={t('room.move')}
        onPress={startMove}
        style={styles.action}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  action: { flex: 1 },
});
