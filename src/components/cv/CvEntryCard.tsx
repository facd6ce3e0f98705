import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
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
import { BufferedTextField } from '../forms/BufferedTextField';
import { Row } from '../layout/Row';
import { CvTextField } from './CvTextField';

interface CvEntryCardProps {
  kind: CvSectionKind;
  entry: CvEntry;
  index: number;
  limits: CvLimits;
  onChange: (changes: Partial<CvEntry>) => void;
  onMoveUp: () => void;
  onRemove: () => void;
}

export function CvEntryCard({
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
            onPress={onMoveUp}
          />
        )}
        <IconButton
          icon={Trash}
          label={t('remove', { name })}
          onPress={onRemove}
        />
      </Row>
      <BufferedTextField
        label={t(kind === 'education' ? 'entry.school' : 'entry.role')}
        maxLength={limits.maxLineLength}
        savedText={entry.title}
        onCommit={title => onChange({ title })}
      />
      <BufferedTextField
        label={t('entry.dates')}
        placeholder={t('entry.datesExample')}
        maxLength={limits.maxLineLength}
        savedText={entry.dates}
        onCommit={dates => onChange({ dates })}
      />
      <CvTextField
        kind={kind}
        savedText={entry.details}
        maxLength={limits.maxTextLength}
        onCommit={details => onChange({ details })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { gap: spacing.md },
  name: { flex: 1 },
});
