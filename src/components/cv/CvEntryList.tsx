import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CvEntry, CvLimits, CvSection } from '../../api/generated/cvApi';
import { useServices } from '../../services/ServicesContext';
import { spacing } from '../../theme/tokens';
import { moveItemUp } from '../../utils/cv/cvSections';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { TextField } from '../forms/TextField';
import { Row } from '../layout/Row';
import { CvTextField } from './CvTextField';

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
  const titleLabel = t(kind === 'education' ? 'entry.school' : 'entry.role');

  return (
    <>
      {entries.map((entry, index) => {
        const name = t('entry.name', { number: index + 1 });
        const updateEntry = (changes: Partial<CvEntry>): void =>
          onChange(
            entries.map(item =>
              item === entry ? { ...entry, ...changes } : item,
            ),
          );
        return (
          <Card key={entry.id} style={styles.entry}>
            <Row>
              <ThemedText
                role="heading"
                variant="subheading"
                style={styles.name}
              >
                {name}
              </ThemedText>
              {index > 0 && (
                <IconButton
                  icon={ArrowUp}
                  label={t('moveUp', { name })}
                  onPress={() => onChange(moveItemUp(entries, index))}
                />
              )}
              <IconButton
                icon={Trash}
                label={t('remove', { name })}
                onPress={() => setRemovedId(entry.id)}
              />
            </Row>
            <TextField
              label={titleLabel}
              maxLength={limits.maxLineLength}
              value={entry.title}
              onChangeText={title => updateEntry({ title })}
            />
            <TextField
              label={t('entry.dates')}
              placeholder={t('entry.datesExample')}
              maxLength={limits.maxLineLength}
              value={entry.dates}
              onChangeText={dates => updateEntry({ dates })}
            />
            <CvTextField
              kind={kind}
              text={entry.details}
              maxLength={limits.maxTextLength}
              onChange={details => updateEntry({ details })}
            />
          </Card>
        );
      })}
      {entries.length < limits.maxEntryCount && (
        <Button
          label={t('entry.add')}
          variant="secondary"
          icon={Plus}
          onPress={() =>
            onChange([
              ...entries,
              { id: ids.createUuid(), title: '', dates: '', details: '' },
            ])
          }
        />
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

const styles = StyleSheet.create({
  entry: { gap: spacing.md },
  name: { flex: 1 },
});
