import type { ReactElement, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Programme } from '../../api/generated/activitiesApi';
import { colors, fonts, radii, spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { Art } from '../common/Art';
import { ThemedText } from '../common/ThemedText';

interface CertificateProps {
  programme: Programme;
  name: string;
  completedAt: string;
  ref: Ref<View>;
}

export function Certificate({
  programme: { activity, employer, role, skills },
  name,
  completedAt,
  ref,
}: CertificateProps): ReactElement {
  const { t } = useTranslation(['tasks', 'common']);
  const mutedText = {
    align: 'center',
    color: colors.textMutedOnPaper,
    variant: 'caption',
  } as const;
  const mainText = { align: 'center', color: colors.textOnAccent } as const;

  return (
    <View ref={ref} collapsable={false} style={styles.paper}>
      <View style={styles.frame}>
        <ThemedText {...mutedText} variant="captionStrong">
          {t('common:appName')}
        </ThemedText>
        <ThemedText {...mainText} variant="heading">
          {t('certificate.heading')}
        </ThemedText>
        <View style={styles.seal}>
          <Art name={activity.art} size={64} />
          <Art name="sports_medal" size={44} style={styles.medal} />
        </View>
        <ThemedText {...mutedText}>{t('certificate.awardedTo')}</ThemedText>
        <ThemedText {...mainText} variant="title" style={styles.name}>
          {name}
        </ThemedText>
        <ThemedText {...mainText} variant="subheading">
          {activity.title}
        </ThemedText>
        <ThemedText {...mainText}>{role}</ThemedText>
        <ThemedText {...mutedText} variant="captionStrong">
          {[
            ...skills.map(skill => t(`common:skills.${skill}`)),
            formatDate(completedAt),
          ].join(' · ')}
        </ThemedText>
        <ThemedText {...mutedText}>
          {t('certificate.disclaimer', { employer: employer.name })}
        </ThemedText>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  paper: {
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.paper,
  },
  frame: {
    gap: spacing.sm,
    padding: spacing.lg,
    borderRadius: radii.control,
    borderWidth: 2,
    borderColor: colors.primaryEdge,
  },
  seal: {
    alignSelf: 'center',
    marginVertical: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.pill,
    backgroundColor: colors.paperLine,
  },
  medal: { position: 'absolute', right: -spacing.md, bottom: -spacing.xs },
  name: {
    fontFamily: fonts.strong,
    paddingBottom: spacing.sm,
    borderBottomWidth: 1,
    borderBottomColor: colors.paperLine,
  },
});
