import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import type { Employer } from '../../api/generated/activitiesApi';
import { colors, radii, sizes } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { getSectorColor } from './sectorColors';

export function EmployerMonogram({
  employer,
}: {
  employer: Employer;
}): ReactElement {
  return (
    <View
      aria-hidden
      style={[
        styles.tile,
        { backgroundColor: getSectorColor(employer.sectorId) },
      ]}
    >
      <ThemedText
        variant="heading"
        color={colors.textOnAccent}
        allowFontScaling={false}
      >
        {employer.monogram}
      </ThemedText>
    </View>
  );
}

const styles = StyleSheet.create({
  tile: {
    width: sizes.control,
    height: sizes.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
});
