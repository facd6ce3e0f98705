import { Children, Fragment, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { Section } from '../layout/Section';

interface SettingsGroupProps {
  title: string;
  children: ReactNode;
}

/** A titled card with a divider between its rows. */
export function SettingsGroup({
  title,
  children,
}: SettingsGroupProps): ReactElement {
  return (
    <Section title={title}>
      <Card style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={(row as ReactElement).key}>
            {index > 0 && <View style={styles.divider} />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
  divider: { height: 1, backgroundColor: colors.border },
});
