import { isExists } from 'date-fns/isExists';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../../theme/tokens';
import { FieldFrame, type FieldProps } from './FieldFrame';
import { TextField } from './TextField';

const PART_LENGTHS = { day: 2, month: 2, year: 4 } as const;
type PartName = keyof typeof PART_LENGTHS;
type DateParts = Record<PartName, string>;

function splitIsoDate(isoDate: string): DateParts {
  const [year = '', month = '', day = ''] = isoDate.split('-');
  return { day, month, year };
}

function joinIsoDate({ day, month, year }: DateParts): string {
  const isValid =
    year.length === 4 && isExists(Number(year), Number(month) - 1, Number(day));
  return isValid
    ? `${year}-${month.padStart(2, '0')}-${day.padStart(2, '0')}`
    : '';
}

interface DateFieldProps extends FieldProps {
  initialDate?: string;
  /** Receives the ISO date, or an empty string while the parts are not a real date. */
  onChange: (isoDate: string) => void;
}

export function DateField({
  initialDate = '',
  onChange,
  ...fieldProps
}: DateFieldProps): ReactElement {
  const { t } = useTranslation();
  const [parts, setParts] = useState(() => splitIsoDate(initialDate));

  function updatePart(name: PartName, text: string): void {
    const nextParts = { ...parts, [name]: text.replace(/\D/g, '') };
    setParts(nextParts);
    onChange(joinIsoDate(nextParts));
  }

  return (
    <FieldFrame {...fieldProps}>
      <View style={styles.row}>
        {(['day', 'month', 'year'] as const).map(name => (
          <View key={name} style={styles.part}>
            <TextField
              label={t(`fields.${name}`)}
              placeholder={t(`fields.${name}Format`)}
              inputMode="numeric"
              maxLength={PART_LENGTHS[name]}
              value={parts[name]}
              onChangeText={text => updatePart(name, text)}
            />
          </View>
        ))}
      </View>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  part: { flex: 1 },
});
