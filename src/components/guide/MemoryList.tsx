import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { MemoryItem } from '../../api/generated/memoriesApi';
import { colors, spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { ArtTile } from '../common/ArtTile';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';
import { MEMORY_ART } from './MemorySky';

interface MemoryListProps {
  items: MemoryItem[];
  onDelete: (memoryId: string) => void;
}

export function MemoryList({ items, onDelete }: MemoryListProps): ReactElement {
  const { t } = useTranslation('guide');
  if (items.length === 0) {
    return (
      <ThemedText color={colors.textMuted} align="center">
        {t('memory.emptyMessage')}
      </ThemedText>
    );
  }
  return (
    <>
      {items.map(({ id, kind, text, createdAt }) => (
        <Card key={id} style={styles.item}>
          <ArtTile name={MEMORY_ART[kind]} size={44} />
          <View accessible style={styles.text}>
            <ThemedText variant="bodyStrong">{text}</ThemedText>
            <ThemedText variant="caption" color={colors.textMuted}>
              {t(`memory.${kind}`, { date: formatShortDate(createdAt) })}
            </ThemedText>
          </View>
          <IconButton
            icon={Trash}
            label={t('memory.delete', { text })}
            onPress={() => onDelete(id)}
          />
        </Card>
      ))}
    </>
  );
}

const styles = StyleSheet.create({
  item: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    padding: spacing.md,
  },
  text: { flex: 1 },
});
