import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CvEntry, CvLimits, CvSection } from '../../api/generated/cvApi';
import { useServices } from '../../services/ServicesContext';
import { moveItemUp, SECTION_ART } from '../../utils/cv/cvSections';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { StateMessage } from '../feedback/StateMessage';
import { CvEntryCard } from './CvEntryCard';

interface CvEntryListProps {
  section: CvSection;
  limits: CvLimits;
  onUpdate: (update: (entries: CvEntry[]) => CvEntry[]) => void;
}

export function CvEntryList({
  section: { kind, entries },
  limits,
  onUpdate,
}: CvEntryListProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const { ids } = useServices();
  const [removedId, setRemovedId] = useState<string>();
  const addAction = {
    label: t(kind === 'education' ? 'entry.addSchool' : 'entry.addExperience'),
    onPress: () =>
      onUpdate(items => [
        ...items,
        { id: ids.createUuid(), title: '', dates: '', details: '' },
      ]),
  };

  function updateEntry(id: string, changes: Partial<CvEntry>): void {
    onUpdate(items =>
      items.map(item => (item.id === id ? { ...item, ...changes } : item)),
    );
  }

  return (
    <>
      {entries.map((entry, index) => (
        <CvEntryCard
          key={entry.id}
          kind={kind}
          entry={entry}
          index={index}
          limits={limits}
          onChange={changes => updateEntry(entry.id, changes)}
          onMoveUp={() => onUpdate(items => moveItemUp(items, index))}
          onRemove={() => setRemovedId(entry.id)}
        />
      ))}
      {entries.length === 0 && (
        <StateMessage
          art={SECTION_ART[kind]}
          title={t('entry.emptyTitle')}
          action={addAction}
        />
      )}
      {entries.length > 0 && entries.length < limits.maxEntryCount && (
        <Button {...addAction} variant="secondary" icon={Plus} />
      )}
      <ConfirmDialog
        isOpen={removedId !== undefined}
        title={t('entry.removeTitle')}
        message={t('removeMessage')}
        confirmLabel={t('common:actions.remove')}
        isDestructive
        onConfirm={() => {
          onUpdate(items => items.filter(item => item.id !== removedId));
          setRemovedId(undefined);
        }}
        onCancel={() => setRemovedId(undefined)}
      />
    </>
  );
}
