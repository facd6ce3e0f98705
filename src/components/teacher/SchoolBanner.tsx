import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useProfile } from '../../hooks/useProfile';
import { colors, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';
import { Island } from '../world/Island';

export function SchoolBanner(): ReactElement {
  const { t } = useTranslation('teacher');
  const { displayName, school } = useProfile();
  return (
    <Row gap={spacing.md}>
      <Island districtId="university" width={104} />
      <View style={styles.text}>
        <ThemedText variant="subheading">{displayName}</ThemedText>
        {school && (
          <>
            <ThemedText color={colors.textMuted}>{school.name}</ThemedText>
            <ThemedText variant="caption" color={colors.textMuted}>
              {t('dashboard.schoolCode', { code: school.code })}
            </ThemedText>
          </>
        )}
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  text: { flex: 1 },
});
