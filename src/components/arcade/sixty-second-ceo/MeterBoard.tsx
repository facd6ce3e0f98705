import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CeoMeters } from '../../../api/generated/arcadeApi';
import { MAX_METER, METER_NAMES } from '../../../games/sixty-second-ceo/rules';
import { MeterRow } from '../../charts/MeterRow';
import { METER_APPEARANCE } from './meterAppearance';

const LOW_METER = 20;

export function MeterBoard({ meters }: { meters: CeoMeters }): ReactElement {
  const { t } = useTranslation('games');
  return (
    <MeterRow
      meters={METER_NAMES.map(name => ({
        ...METER_APPEARANCE[name],
        label: t(`ceo.meters.${name}`),
        valueText: String(meters[name]),
        fraction: meters[name] / MAX_METER,
        isLow: meters[name] <= LOW_METER,
      }))}
    />
  );
}
