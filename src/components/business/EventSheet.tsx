import type { TFunction } from 'i18next';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  type BusinessEvent,
  type EventId,
  EVENTS,
} from '../../games/business/events';
import type { EventChoice } from '../../games/business/types';
import { formatChange } from '../../utils/business/formatBusiness';
import { formatPounds } from '../../utils/format';
import { Art } from '../common/Art';
import { OptionCard } from '../common/OptionCard';
import { ThemedText } from '../common/ThemedText';
import { Sheet } from '../layout/Sheet';

const CHOICES: EventChoice[] = ['accept', 'decline'];
const POINT_EFFECTS = ['awareness', 'reputation'] as const;
const FACTOR_EFFECTS = [
  'demandFactor',
  'unitCostFactor',
  'capacityFactor',
] as const;

function describeEffect(
  t: TFunction<'business'>,
  event: BusinessEvent,
  choice: EventChoice,
): string {
  const effect = event[choice];
  const descriptions = effect.cost
    ? [t('effects.cost', { amount: formatPounds(effect.cost) })]
    : [];
  for (const name of POINT_EFFECTS) {
    if (effect[name]) {
      descriptions.push(
        t(`effects.${name}`, { change: formatChange(effect[name]) }),
      );
    }
  }
  for (const name of FACTOR_EFFECTS) {
    if (effect[name]) {
      const change = formatChange(Math.round((effect[name] - 1) * 100));
      descriptions.push(
        t(`effects.${name}`, {
          change,
          duration: t('effects.duration', { count: event.durationMonths }),
        }),
      );
    }
  }
  return descriptions.join(' · ') || t('effects.none');
}

interface EventSheetProps {
  eventId: EventId;
  choice: EventChoice | undefined;
  cash: number;
  isOpen: boolean;
  onChoose: (choice: EventChoice) => void;
  onClose: () => void;
}

export function EventSheet({
  eventId,
  choice,
  cash,
  isOpen,
  onChoose,
  onClose,
}: EventSheetProps): ReactElement {
  const { t } = useTranslation('business');
  const event: BusinessEvent = EVENTS[eventId];

  return (
    <Sheet
      title={t(`events.${eventId}.title`)}
      isOpen={isOpen}
      onClose={onClose}
    >
      <Art name={event.art} size={96} style={styles.picture} />
      <ThemedText align="center">{`${t(`events.${eventId}.text`)} ${t('plan.cashInHand', { cash: formatPounds(cash) })}`}</ThemedText>
      {CHOICES.map(option => (
        <OptionCard
          key={option}
          label={t(`events.${eventId}.${option}`)}
          description={describeEffect(t, event, option)}
          isSelected={option === choice}
          onPress={() => onChoose(option)}
        />
      ))}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  picture: { alignSelf: 'center' },
});
