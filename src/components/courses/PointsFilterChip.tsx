import ChevronDown from 'lucide-react-native/icons/chevron-down';
import X from 'lucide-react-native/icons/x';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../hooks/useProfile';
import { colors } from '../../theme/tokens';
import type { CourseFilters } from '../../utils/courses/courseFilters';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { ThemedText } from '../common/ThemedText';
import { PickerField } from '../forms/PickerField';
import { Sheet } from '../layout/Sheet';

const POINTS_OPTIONS = Array.from({ length: 16 }, (_, index) =>
  String(48 + index * 8),
).map(value => ({ value, label: value }));

type PointsRange = Pick<CourseFilters, 'minTariff' | 'maxTariff'>;

interface PointsFilterChipProps {
  range: PointsRange;
  onChange: (range: PointsRange) => void;
}

function parsePoints(text: string): number | undefined {
  return text === '' ? undefined : Number(text);
}

export function PointsFilterChip({
  range,
  onChange,
}: PointsFilterChipProps): ReactElement {
  const { t } = useTranslation('courses');
  const isInScotland = useProfile().regionCode === 'scotland';
  const [isOpen, setIsOpen] = useState(false);
  const [minText, setMinText] = useState('');
  const [maxText, setMaxText] = useState('');
  const { minTariff: min, maxTariff: max } = range;
  const isReversed = maxText !== '' && Number(minText) > Number(maxText);

  if (min !== undefined || max !== undefined) {
    const oneSidedLabel =
      min === undefined
        ? t('filters.pointsUpTo', { max })
        : t('filters.pointsFrom', { min });
    return (
      <Chip
        label={
          min !== undefined && max !== undefined
            ? t('filters.pointsBetween', { min, max })
            : oneSidedLabel
        }
        isSelected
        trailingIcon={X}
        onPress={() => onChange({ minTariff: undefined, maxTariff: undefined })}
      />
    );
  }

  function applyRange(): void {
    setIsOpen(false);
    onChange({
      minTariff: parsePoints(minText),
      maxTariff: parsePoints(maxText),
    });
  }

  return (
    <>
      <Chip
        label={t('filters.points')}
        trailingIcon={ChevronDown}
        onPress={() => setIsOpen(true)}
      />
      <Sheet
        title={t('filters.pointsTitle')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        footer={
          <Button
            label={t('filters.apply')}
            isDisabled={isReversed}
            onPress={applyRange}
          />
        }
      >
        <ThemedText color={colors.textMuted}>
          {t(isInScotland ? 'filters.highersHint' : 'filters.pointsHint')}
        </ThemedText>
        <PickerField
          label={t('filters.from')}
          placeholder={t('filters.noLimit')}
          options={POINTS_OPTIONS}
          value={minText}
          onChange={setMinText}
        />
        <PickerField
          label={t('filters.to')}
          placeholder={t('filters.noLimit')}
          options={POINTS_OPTIONS}
          value={maxText}
          onChange={setMaxText}
          error={isReversed ? t('filters.pointsOrder') : undefined}
        />
      </Sheet>
    </>
  );
}
