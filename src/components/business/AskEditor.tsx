import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { listDeals } from '../../games/business/business';
import {
  estimateValue,
  getImpliedValue,
  listAskAmounts,
  MAX_EQUITY_PERCENT,
  MIN_EQUITY_PERCENT,
  type Pitch,
} from '../../games/business/pitch';
import type { Business } from '../../games/business/types';
import { colors } from '../../theme/tokens';
import { formatPercent } from '../../utils/business/formatBusiness';
import { formatPounds } from '../../utils/format';
import { Card } from '../common/Card';
import { SegmentedTabs } from '../common/SegmentedTabs';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { Stepper } from '../forms/Stepper';
import { Section } from '../layout/Section';
import { OwnershipBar } from './OwnershipBar';

interface AskEditorProps {
  business: Business;
  pitch: Pitch;
  onChange: (pitch: Pitch) => void;
}

export function AskEditor({
  business,
  pitch,
  onChange,
}: AskEditorProps): ReactElement {
  const { t } = useTranslation('business');
  const deals = listDeals(business);
  const amountTabs = listAskAmounts(business).map(amount => ({
    value: String(amount),
    label: formatPounds(amount),
  }));
  const roundedEstimate =
    Math.round((estimateValue(business) + pitch.amount) / 1000) * 1000;

  return (
    <Section title={t('pitch.askTitle')}>
      <SegmentedTabs
        tabs={amountTabs}
        value={String(pitch.amount)}
        onChange={amount => onChange({ ...pitch, amount: Number(amount) })}
      />
      <Card>
        <Stepper
          label={t('pitch.equity')}
          hint={t('pitch.equityHint')}
          value={pitch.equityPercent}
          min={MIN_EQUITY_PERCENT}
          max={MAX_EQUITY_PERCENT}
          step={1}
          formatValue={formatPercent}
          onChange={equityPercent => onChange({ ...pitch, equityPercent })}
        />
        <OwnershipBar deals={deals} pendingPercent={pitch.equityPercent} />
        <ThemedText color={colors.textMuted}>
          {t('pitch.impliedValue', {
            value: formatPounds(getImpliedValue(pitch)),
            estimate: formatPounds(roundedEstimate),
          })}
        </ThemedText>
      </Card>
      <Notice
        message={t(
          deals.length > 0 ? 'ownership.dilution' : 'ownership.equity',
        )}
      />
    </Section>
  );
}
