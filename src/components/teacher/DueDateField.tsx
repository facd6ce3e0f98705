import { addDays } from 'date-fns/addDays';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../utils/format';
import { Chip } from '../common/Chip';
import { DateField } from '../forms/DateField';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';

const PRESETS = [
  { key: 'today', dayCount: 0 },
  { key: 'oneWeek', dayCount: 7 },
  { key: 'twoWeeks', dayCount: 14 },
] as const;

export function addDaysToIsoDate(isoDate: string, dayCount: number): string {
  return formatISO(addDays(parseISO(isoDate), dayCount), {
    representation: 'date',
  });
}

interface DueDateFieldProps {
  today: string;
  value: string;
  error?: string;
  onChange: (isoDate: string) => void;
}

export function DueDateField({
  today,
  value,
  error,
  onChange,
}: DueDateFieldProps): ReactElement {
  const { t } = useTranslation('teacher');
  const [isCustom, setIsCustom] = useState(false);
  return (
    <Section title={t('form.due')} note={value ? formatDate(value) : undefined}>
      <Row role="radiogroup" isWrapping>
        {PRESETS.map(({ key, dayCount }) => {
          const date = addDaysToIsoDate(today, dayCount);
          return (
            <Chip
              key={key}
              role="radio"
              label={t(`form.${key}`)}
              isSelected={!isCustom && date === value}
              onPress={() => {
                setIsCustom(false);
                onChange(date);
              }}
            />
          );
        })}
        <Chip
          role="radio"
          label={t('form.otherDate')}
          isSelected={isCustom}
          onPress={() => setIsCustom(true)}
        />
      </Row>
      {(isCustom || error !== undefined) && (
        <DateField
          label={t('form.dueDate')}
          isLabelHidden
          initialDate={value}
          error={error}
          onChange={onChange}
        />
      )}
    </Section>
  );
}
