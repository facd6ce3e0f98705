import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Decoration, Dorm, DormSlot } from '../../api/generated/dormApi';
import { useWorld } from '../../hooks/useWorld';
import { spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Grid } from '../layout/Grid';
import { Section } from '../layout/Section';
import { Sheet } from '../layout/Sheet';
import { DecorationActions } from './DecorationActions';
import { DecorationTile } from './DecorationTile';

const GROUPS = ['owned', 'forSale', 'locked'] as const;

function getGroup({
  isOwned,
  requirement,
}: Decoration): (typeof GROUPS)[number] {
  if (isOwned) {
    return 'owned';
  }
  return requirement ? 'locked' : 'forSale';
}

interface DecorationSheetProps {
  dorm: Dorm;
  slot: DormSlot;
  onMove: (decoration: Decoration) => void;
  onClose: () => void;
}

/** Lists the decorations that fit `slot`. */
export function DecorationSheet({
  dorm,
  slot,
  onMove,
  onClose,
}: DecorationSheetProps): ReactElement {
  const { t } = useTranslation('dorm');
  const coinCount = useWorld().data?.stats.coins ?? 0;
  const [selectedId, setSelectedId] = useState(slot.decorationId);
  const decorations = dorm.decorations.filter(({ zone }) => zone === slot.zone);
  const selectedDecoration = decorations.find(({ id }) => id === selectedId);

  return (
    <Sheet
      isOpen
      title={t(`room.sheetTitles.${slot.zone}`)}
      onClose={onClose}
      footer={
        selectedDecoration ? (
          <DecorationActions
            decoration={selectedDecoration}
            slot={slot}
            onMove={onMove}
            onDone={onClose}
          />
        ) : (
          <Button isDisabled label={t('room.choose')} onPress={onClose} />
        )
      }
    >
      {GROUPS.map(group => {
        const members = decorations.filter(
          decoration => getGroup(decoration) === group,
        );
        return (
          members.length > 0 && (
            <Section
              key={group}
              title={t(`room.groups.${group}`)}
              note={
                group === 'forSale'
                  ? t('room.balance', { count: coinCount })
                  : undefined
              }
            >
              <Grid columnCount={3} gap={spacing.sm}>
                {members.map(decoration => (
                  <DecorationTile
                    key={decoration.id}
                    decoration={decoration}
                    isSelected={decoration.id === selectedId}
                    onPress={() => setSelectedId(decoration.id)}
                  />
                ))}
              </Grid>
            </Section>
          )
        );
      })}
    </Sheet>
  );
}
