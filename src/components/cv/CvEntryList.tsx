import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { CvEntry, CvLimits, CvSection } from '../../api/generated/cvApi';
import { useStableCallback } from '../../hooks/useStableCallback';
import { useServices } from '../../services/ServicesContext';
import { moveItemUp, SECTION_ART } from '../../utils/cv/cvSections';
import { Button } from '../common/Button';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { StateMessage } from '../feedback/StateMessage';
import { CvEntryCard } from './CvEntryCard';

interface CvEntryListProps {
  section: CvSection;
  limits: CvLimits;
  onChange: (entries: CvEntry[]) => void;
}

export function CvEntryList({
  section: { kind, entries },
  limits,
  onChange,
}: CvEntryListProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const { ids } = useServices();
  const [removedId, setRemovedId] = useState<string>();
  const updateEntry = useStableCallback((entry: CvEntry) =>
    onChange(entries.map(item => (item.id === entry.id ? entry : item))),
  );
  const moveEntryUp = useStableCallback((index: number) =>
    onChange(moveItemUp(entries, index)),
  );
  const addAction = {
    label: t(kind === 'education' ? 'entry.addSchool' : 'entry.addExperience'),
    onPress: () =>
      onChange([
        ...entries,
        { id: ids.createUuid(), title: '', dates: '', details: '' },
      ]),
  };

  return (
    <>
      {entries.map((entry, index) => (
        <CvEntryCard
          key={entry.id}
          kind={kind}
          entry={entry}
          index={index}
          limits={limits}
          onChange={updateEntry}
          onMoveUp={moveEntryUp}
          onRemove={setRemovedId}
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
          onChange(entries.filter(entry => entry.id !== removedId));
          setRemovedId(undefined);
        }}
        onCancel={() => setRemovedId(undefined)}
      />
    </>
  );
}
