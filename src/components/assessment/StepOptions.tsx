import type { ReactElement } from 'react';
import type { ScenarioStep } from '../../api/generated/assessmentsApi';
import { OptionCard } from '../common/OptionCard';
import { Section } from '../layout/Section';

interface StepOptionsProps {
  title: string;
  step: ScenarioStep;
  optionId: string | undefined;
  onSelect: (optionId: string) => void;
}

export function StepOptions({
  title,
  step,
  optionId,
  onSelect,
}: StepOptionsProps): ReactElement {
  return (
    <Section title={title}>
      {step.options.map(option => (
        <OptionCard
          key={option.id}
          label={option.text}
          isSelected={option.id === optionId}
          onPress={() => onSelect(option.id)}
        />
      ))}
    </Section>
  );
}
