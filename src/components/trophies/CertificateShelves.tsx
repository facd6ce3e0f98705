import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { EarnedCertificate } from '../../api/generated/trophiesApi';
import { colors, radii, sizes, spacing } from '../../theme/tokens';
import { formatShortDate } from '../../utils/format';
import { Art } from '../common/Art';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { CabinetShelves } from './CabinetShelves';

export function CertificateShelves({
  certificates,
}: {
  certificates: EarnedCertificate[];
}): ReactElement {
  const { t } = useTranslation('dorm');
  const navigation = useNavigation();

  return (
    <CabinetShelves
      title={t('trophies.certificates')}
      note={t('links.earned', { count: certificates.length })}
      itemsPerShelf={certificates.length > 0 ? 2 : 1}
    >
      {certificates.map(({ programmeId, name, art, earnedAt }) => (
        <SpringPressable
          key={programmeId}
          aria-label={t('trophies.certificateLabel', { name })}
          onPress={() => navigation.navigate('Certificate', { programmeId })}
          style={[styles.frame, styles.certificate]}
        >
          <Art name={art} size={sizes.touchTarget} />
          <ThemedText
            variant="captionStrong"
            color={colors.textOnAccent}
            align="center"
          >
            {name}
          </ThemedText>
          <ThemedText variant="caption" color={colors.textMutedOnPaper}>
            {formatShortDate(earnedAt)}
          </ThemedText>
          <Art name="sports_medal" size={sizes.artSmall} style={styles.seal} />
        </SpringPressable>
      ))}
      {certificates.length === 0 && (
        <SpringPressable
          onPress={() => navigation.navigate('WorkExperience')}
          style={[styles.frame, styles.emptyFrame]}
        >
          <Art name="scroll" size={sizes.touchTarget} />
          <ThemedText variant="caption" color={colors.textMuted} align="center">
            {t('trophies.noCertificates')}
          </ThemedText>
          <ThemedText
            variant="subheading"
            color={colors.primary}
            align="center"
          >
            {t('trophies.findProgramme')}
          </ThemedText>
        </SpringPressable>
      )}
    </CabinetShelves>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    marginTop: spacing.md,
    marginHorizontal: spacing.sm,
    padding: spacing.sm,
    borderRadius: radii.small,
  },
  certificate: {
    borderWidth: 4,
    borderColor: colors.primary,
    backgroundColor: colors.paper,
  },
  emptyFrame: {
    marginBottom: spacing.md,
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  seal: { position: 'absolute', top: 0, right: spacing.xs },
});
