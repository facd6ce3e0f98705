import type { ReactElement } from 'react';
import type { SurveyChart } from '../../api/generated/assessmentsApi';
import { colors } from '../../theme/tokens';
import { LabelledBar } from '../charts/LabelledBar';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';

export function SurveyCard({ chart }: { chart: SurveyChart }): ReactElement {
  const maxValue = Math.max(...chart.bars.map(bar => bar.value));
  return (
    <Card>
      <ThemedText variant="subheading">{chart.title}</ThemedText>
      {chart.bars.map(bar => (
        <LabelledBar
          key={bar.label}
          label={bar.label}
          valueText={String(bar.value)}
          fraction={bar.value / maxValue}
          color={colors.pink}
        />
      ))}
    </Card>
  );
}
