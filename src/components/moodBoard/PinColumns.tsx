import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { PinSummary } from '../../api/generated/pinsApi';
import { useContentLayout } from '../../hooks/useContentLayout';
import { spacing } from '../../theme/tokens';
import { PinCard } from './PinCard';

interface PinColumnsProps {
  pins: PinSummary[];
  onSelect: (pin: PinSummary) => void;
}

export function PinColumns({ pins, onSelect }: PinColumnsProps): ReactElement {
  const columnCount = useContentLayout().isTablet ? 3 : 2;
  return (
    <View style={styles.columns}>
      {Array.from({ length: columnCount }, (_, columnIndex) => (
        <View
          key={columnIndex}
          style={[styles.column, columnIndex % 2 === 1 && styles.loweredColumn]}
        >
          {pins
            .filter((_pin, index) => index % columnCount === columnIndex)
            .map(pin => (
              <PinCard key={pin.id} pin={pin} onPress={() => onSelect(pin)} />
            ))}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: 'row', gap: spacing.lg },
  column: { flex: 1, gap: spacing.xl },
  loweredColumn: { paddingTop: spacing.lg },
});
