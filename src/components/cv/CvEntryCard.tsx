import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type {
  CvEntry,
  CvLimits,
  CvSectionKind,
} from '../../api/generated/cvApi';
import { spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { TextField } from '../forms/TextField';
import { Row } from '../layout/Row';
import { CvTextField } from './CvTextField';

interface CvEntryCardProps {
  kind: CvSectionKind;
  entry: CvEntry;
  index: number;
  limits: CvLimits;
  onChange: (entry: CvEntry) => void;
  onMoveUp: (index: number) => void;
  onRemove: (entryId: string) => void;
}

export const CvEntryCard = memo(function EntryFields({
  kind,
  entry,
  index,
  limits,
  onChange,
  onMoveUp,
  onRemove,
}: CvEntryCardProps): ReactElement {
  const { t } = useTranslation('cv');
  const name = t('entry.name', { number: index + 1 });

  return (
    <Card style={styles.entry}>
      <Row>
        <ThemedText role="heading" variant="subheading" style={styles.name}>
          {name}
        </ThemedText>
        {index > 0 && (
          <IconButton
            icon={ArrowUp}
            label={t('moveUp', { name })}
            onPress={() => onMoveUp(index)}
          />
        )}
        <IconButton
          icon={Trash}
          label={t('remove', { name })}
          onPress={() => onRemove(entry.id)}
        />
      </Row>
      <TextField
        label={t(kind === 'education' ? 'entry.school' : 'entry.role')}
        maxLength={limits.maxLineLength}
        value={entry.title}
        onChangeText={title => onChange({ ...entry, title })}
      />
      <TextField
        label={t('entry.dates')}
        placeholder={t('entry.datesExample')}
        maxLength={limits.maxLineLength}
        value={entry.dates}
        onChangeText={dates => onChange({ ...entry, dates })}
      />
      <CvTextField
        kind={kind}
        text={entry.details}
        maxLength={limits.maxTextLength}
        onChange={details => onChange({ ...entry, details })}
      />
    </Card>
  );
});

const styles = StyleSheet.create({
  entry: { gap: spacing.md },
  name: { flex: 1 },
});
