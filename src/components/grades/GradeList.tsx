import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  GradeEntry,
  GradeSheet,
  QualificationCatalogue,
} from '../../api/generated/gradesApi';
import { useWrite } from '../../hooks/useWrite';
import { saveGradesWrite } from '../../store/writes/gradesWrites';
import { Button } from '../common/Button';
import { StateMessage } from '../feedback/StateMessage';
import { getGradeColor } from './gradeColors';
import { GradeEntrySheet } from './GradeEntrySheet';
import { GradeRow } from './GradeRow';
import { TariffCard } from './TariffCard';

interface GradeListProps {
  sheet: GradeSheet;
  catalogue: QualificationCatalogue;
}

export function GradeList({ sheet, catalogue }: GradeListProps): ReactElement {
  const { t } = useTranslation('grades');
  const saveGrades = useWrite(saveGradesWrite);
  const [editedIndex, setEditedIndex] = useState<number>();
  const entries: GradeEntry[] = sheet.grades.map(
    ({ subject, qualificationId, grade }) => ({
      subject,
      qualificationId,
      grade,
    }),
  );
  // Most students take several subjects at the same level.
  const newEntry = {
    subject: '',
    qualificationId: entries.at(-1)?.qualificationId,
  };
  const addAction = {
    label: t('add'),
    onPress: () => setEditedIndex(entries.length),
  };

  /** Replaces the entry at `index`, or removes it. An earlier entry for the same subject and qualification gives way. */
  function replaceEntry(index: number, entry?: GradeEntry): void {
    const isKept = (other: GradeEntry): boolean =>
      other.subject !== entry?.subject ||
      (other.qualificationId ?? null) !== (entry.qualificationId ?? null);
    const grades = [
      ...entries.slice(0, index).filter(isKept),
      ...(entry ? [entry] : []),
      ...entries.slice(index + 1).filter(isKept),
    ];
    saveGrades({ body: { grades } });
    setEditedIndex(undefined);
  }

  return (
    <>
      {entries.length === 0 ? (
        <StateMessage
          art="abacus"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
          action={addAction}
        />
      ) : (
        <>
          {sheet.tariffPoints !== null && (
            <TariffCard
              grades={sheet.grades}
              tariffPoints={sheet.tariffPoints}
              source={catalogue.source}
            />
          )}
          {sheet.grades.map((entry, index) => (
            <GradeRow
              key={`${entry.subject}/${entry.qualificationId}`}
              entry={entry}
              color={getGradeColor(index)}
              qualificationName={
                catalogue.items.find(item => item.id === entry.qualificationId)
                  ?.name
              }
              onPress={() => setEditedIndex(index)}
            />
          ))}
          {entries.length < sheet.maxCount && (
            <Button {...addAction} variant="secondary" icon={Plus} />
          )}
        </>
      )}
      {editedIndex !== undefined && (
        <GradeEntrySheet
          catalogue={catalogue}
          initialEntry={entries[editedIndex] ?? newEntry}
          onSave={entry => replaceEntry(editedIndex, entry)}
          onRemove={
            editedIndex < entries.length
              ? () => replaceEntry(editedIndex)
              : undefined
          }
          onClose={() => setEditedIndex(undefined)}
        />
      )}
    </>
  );
}
