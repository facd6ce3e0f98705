import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  GradeEntry,
  QualificationCatalogue,
} from '../../api/generated/gradesApi';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { FieldFrame } from '../forms/FieldFrame';
import { PickerField } from '../forms/PickerField';
import { Row } from '../layout/Row';
import { Sheet } from '../layout/Sheet';

interface GradeEntrySheetProps {
  catalogue: QualificationCatalogue;
  initialEntry: GradeEntry;
  onSave: (entry: GradeEntry) => void;
  /** Given when an existing entry is edited. */
  onRemove?: () => void;
  onClose: () => void;
}

export function GradeEntrySheet({
  catalogue,
  initialEntry,
  onSave,
  onRemove,
  onClose,
}: GradeEntrySheetProps): ReactElement {
  const { t } = useTranslation(['grades', 'common']);
  const [entry, setEntry] = useState(initialEntry);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const qualification = catalogue.items.find(
    item => item.id === entry.qualificationId,
  );
  const subjectError = entry.subject ? undefined : t('subjectRequired');
  const gradeError =
    qualification && !entry.grade ? t('gradeRequired') : undefined;

  function submitEntry(): void {
    setHasSubmitted(true);
    if (!subjectError && !gradeError) {
      onSave(entry);
    }
  }

  return (
    <Sheet
      title={t(onRemove ? 'edit' : 'add')}
      isOpen
      onClose={onClose}
      footer={
        <>
          <Button label={t('common:actions.save')} onPress={submitEntry} />
          {onRemove && (
            <Button
              label={t('common:actions.remove')}
              variant="link"
              onPress={onRemove}
            />
          )}
        </>
      }
    >
      <PickerField
        label={t('subject')}
        placeholder={t('chooseSubject')}
        options={catalogue.subjects.map(subject => ({
          value: subject,
          label: subject,
        }))}
        value={entry.subject}
        error={hasSubmitted ? subjectError : undefined}
        onChange={subject => setEntry({ ...entry, subject })}
      />
      <PickerField
        label={t('qualification')}
        placeholder={t('noQualification')}
        hint={qualification ? undefined : t('qualificationHint')}
        options={catalogue.items.map(({ id, name }) => ({
          value: id,
          label: name,
        }))}
        value={entry.qualificationId ?? ''}
        onChange={id =>
          setEntry({ ...entry, qualificationId: id || null, grade: null })
        }
      />
      {qualification && (
        <FieldFrame
          label={t('grade')}
          error={hasSubmitted ? gradeError : undefined}
        >
          <Row role="radiogroup" aria-label={t('grade')} isWrapping>
            {qualification.grades.map(({ grade }) => (
              <Chip
                key={grade}
                role="radio"
                label={grade}
                isSelected={grade === entry.grade}
                onPress={() => setEntry({ ...entry, grade })}
              />
            ))}
          </Row>
        </FieldFrame>
      )}
    </Sheet>
  );
}
