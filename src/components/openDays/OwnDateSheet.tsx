import { endOfDay } from 'date-fns/endOfDay';
import { isPast } from 'date-fns/isPast';
import { parseISO } from 'date-fns/parseISO';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common/Button';
import { DateField } from '../forms/DateField';
import { Sheet } from '../layout/Sheet';

interface OwnDateSheetProps {
  isOpen: boolean;
  bookedDays: readonly string[];
  onBook: (day: string) => void;
  onClose: () => void;
}

function findDateProblem(
  day: string,
  bookedDays: readonly string[],
): 'invalidDate' | 'pastDate' | 'duplicateDate' | undefined {
  if (day === '') {
    return 'invalidDate';
  }
  if (isPast(endOfDay(parseISO(day)))) {
    return 'pastDate';
  }
  return bookedDays.includes(day) ? 'duplicateDate' : undefined;
}

/** Keeps a complete date that was not booked, for the next time that it opens. */
export function OwnDateSheet({
  isOpen,
  bookedDays,
  onBook,
  onClose,
}: OwnDateSheetProps): ReactElement {
  const { t } = useTranslation('courses');
  const [day, setDay] = useState('');
  const [isSubmitted, setIsSubmitted] = useState(false);
  const problem = findDateProblem(day, bookedDays);

  function submitDate(): void {
    setIsSubmitted(true);
    if (!problem) {
      onClose();
      onBook(day);
      setDay('');
      setIsSubmitted(false);
    }
  }

  return (
    <Sheet
      title={t('openDays.addDate')}
      isOpen={isOpen}
      onClose={onClose}
      footer={<Button label={t('openDays.saveDate')} onPress={submitDate} />}
    >
      <DateField
        label={t('openDays.dateLabel')}
        error={isSubmitted && problem ? t(`openDays.${problem}`) : undefined}
        initialDate={day}
        onChange={setDay}
      />
    </Sheet>
  );
}
