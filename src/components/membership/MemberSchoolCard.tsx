import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MemberSchool } from '../../api/generated/membershipApi';
import { colors, sizes } from '../../theme/tokens';
import { Art } from '../common/Art';
import { Card } from '../common/Card';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';

export function MemberSchoolCard({
  school,
}: {
  school: MemberSchool;
}): ReactElement {
  const { t } = useTranslation('membership');
  const { name, className, teacherName, isConfirmed } = school;
  return (
    <Card style={styles.card}>
      <Art name="school" size={sizes.artLarge} />
      <ThemedText variant="heading" align="center">
        {name}
      </ThemedText>
      <ThemedText align="center" color={colors.textMuted}>
        {className === null
          ? t('noClass')
          : t('class', { className, teacherName })}
      </ThemedText>
      <Tag
        label={t(isConfirmed ? 'confirmed' : 'unconfirmed')}
        icon={isConfirmed ? Check : Clock}
        color={isConfirmed ? colors.success : colors.warning}
      />
      {!isConfirmed && (
        <ThemedText variant="caption" align="center" color={colors.textMuted}>
          {t('unconfirmedMessage')}
        </ThemedText>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center' },
});
