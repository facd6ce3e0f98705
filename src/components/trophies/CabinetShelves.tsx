import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useServices } from '../../services/ServicesContext';
import { woodPalette } from '../../theme/dormPalette';
import { colors, radii, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

interface CabinetShelvesProps {
  title: string;
  note: string;
  /** The items on one shelf of a phone. A tablet holds twice as many. */
  itemsPerShelf: number;
  children: ReactNode;
}

/** One compartment of the cabinet: a name plate above wooden shelves. */
export function CabinetShelves({
  title,
  note,
  itemsPerShelf,
  children,
}: CabinetShelvesProps): ReactElement {
  const { Gradient } = useServices();
  const shelfSize = useContentLayout().isTablet
    ? 2 * itemsPerShelf
    : itemsPerShelf;
  const items = Children.toArray(children);
  const shelves = Array.from(
    { length: Math.ceil(items.length / shelfSize) },
    (_, index) => items.slice(index * shelfSize, (index + 1) * shelfSize),
  );

  return (
    <View style={styles.cabinet}>
      <Row style={styles.plate}>
        <ThemedText role="heading" variant="subheading" style={styles.title}>
          {title}
        </ThemedText>
        <ThemedText variant="captionStrong" color={colors.paper}>
          {note}
        </ThemedText>
      </Row>
      {shelves.map((shelfItems, shelfIndex) => (
        <View key={shelfIndex}>
          <Gradient colors={[...woodPalette.cabinetBack]} style={styles.shelf}>
            {shelfItems.map((item, index) => (
              <View key={index} style={{ width: `${100 / shelfSize}%` }}>
                {item}
              </View>
            ))}
          </Gradient>
          <View style={styles.plank} />
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  cabinet: {
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: woodPalette.frame,
    backgroundColor: woodPalette.dark,
  },
  plate: { padding: spacing.sm },
  title: { flex: 1 },
  shelf: { flexDirection: 'row', justifyContent: 'center' },
  plank: {
    height: spacing.md - 2,
    borderTopWidth: 3,
    borderTopColor: woodPalette.light,
    backgroundColor: woodPalette.frame,
  },
});
