import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Employer } from '../../../api/generated/activitiesApi';
import { colors, radii, spacing } from '../../../theme/tokens';
import { Art } from '../../common/Art';
import { Row } from '../../layout/Row';
import { EmployerMonogram } from '../EmployerMonogram';
import { getSectorColor } from '../sectorColors';

interface BoothFrontProps {
  employer: Employer;
  /** Odd, so that the awning is symmetrical. */
  stripeCount: number;
}

/** A striped awning over the employer's monogram. Its card needs `boothCardStyle`. */
export function BoothFront({
  employer,
  stripeCount,
}: BoothFrontProps): ReactElement {
  const color = getSectorColor(employer.sectorId);
  return (
    <>
      <View style={styles.awning}>
        {Array.from({ length: stripeCount }, (_, index) => (
          <View
            key={index}
            style={[
              styles.stripe,
              { backgroundColor: index % 2 === 0 ? color : colors.paper },
            ]}
          />
        ))}
      </View>
      <Row style={styles.counter}>
        <EmployerMonogram employer={employer} />
        <Art name={employer.art} size={44} />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  card: {
    flexGrow: 1,
    gap: spacing.xs,
    overflow: 'hidden',
    padding: spacing.md,
    paddingTop: 0,
    borderWidth: 0,
  },
  awning: { flexDirection: 'row', marginHorizontal: -spacing.md },
  stripe: {
    flex: 1,
    height: spacing.xxl,
    borderBottomLeftRadius: radii.control,
    borderBottomRightRadius: radii.control,
  },
  counter: { justifyContent: 'center', marginVertical: spacing.sm },
});

export const boothCardStyle = styles.card;
