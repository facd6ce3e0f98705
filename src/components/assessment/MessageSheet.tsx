import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  MessageUrgency,
  ScenarioStep,
  StepChoice,
} from '../../api/generated/assessmentsApi';
import type { ArtName } from '../../theme/art.generated';
import { colors } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { SpeechBubble } from '../common/SpeechBubble';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { Sheet } from '../layout/Sheet';
import { StepOptions } from './StepOptions';

export const URGENCIES: MessageUrgency[] = ['now', 'today', 'later'];

export const URGENCY_APPEARANCES: Record<
  MessageUrgency,
  { art: ArtName; color: string }
> = {
  now: { art: 'police_car_light', color: colors.error },
  today: { art: 'alarm_clock', color: colors.primary },
  later: { art: 'spiral_calendar', color: colors.green },
};

interface MessageSheetProps {
  step: ScenarioStep;
  initialChoice: StepChoice | undefined;
  onDecide: (choice: StepChoice) => void;
  onClose: () => void;
}

export function MessageSheet({
  step,
  initialChoice,
  onDecide,
  onClose,
}: MessageSheetProps): ReactElement {
  const { t } = useTranslation('interviews');
  const [urgency, setUrgency] = useState(initialChoice?.urgency);
  const [optionId, setOptionId] = useState(initialChoice?.optionId);
  const choice =
    urgency && optionId ? { stepId: step.id, urgency, optionId } : undefined;

  return (
    <Sheet
      isOpen
      title={step.title}
      onClose={onClose}
      footer={
        <Button
          label={t('inTray.decide')}
          isDisabled={!choice}
          onPress={() => choice && onDecide(choice)}
        />
      }
    >
      <SpeechBubble
        portrait={<Art name={step.speaker.art} size={56} />}
        speakerName={step.speaker.name}
        text={step.text}
      />
      <Section title={t('inTray.howSoon')}>
        <Row role="radiogroup" isWrapping>
          {URGENCIES.map(level => (
            <Chip
              key={level}
              role="radio"
              label={t(`inTray.urgencies.${level}`)}
              selectedColor={URGENCY_APPEARANCES[level].color}
              isSelected={level === urgency}
              onPress={() => setUrgency(level)}
            />
          ))}
        </Row>
      </Section>
      <StepOptions
        title={t('inTray.whatToDo')}
        step={step}
        optionId={optionId}
        onSelect={setOptionId}
      />
    </Sheet>
  );
}
