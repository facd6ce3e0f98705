import ExternalLink from 'lucide-react-native/icons/external-link';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Booth } from '../../../api/generated/employersApi';
import { useOpenLink } from '../../../hooks/useOpenLink';
import type { ArtName } from '../../../theme/art.generated';
import { colors, spacing } from '../../../theme/tokens';
import { ArtTile } from '../../common/ArtTile';
import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { Section } from '../../layout/Section';
import { boothCardStyle, BoothFront } from './BoothFront';

const OPPORTUNITY_ART: Record<Booth['opportunities'][number], ArtName> = {
  work_experience: 'eyes',
  volunteering: 'handshake',
  entry_role: 'door',
  apprenticeship: 'hammer_and_wrench',
  internship: 'spiral_calendar',
  graduate: 'graduation_cap',
};

export function BoothDetails({ booth }: { booth: Booth }): ReactElement {
  const { t } = useTranslation('tasks');
  const openLink = useOpenLink(t('booth.linkFailed'));

  return (
    <>
      <Card style={[boothCardStyle, styles.front]}>
        <BoothFront employer={booth} stripeCount={13} />
        <ThemedText role="heading" variant="heading" align="center">
          {booth.name}
        </ThemedText>
        <ThemedText align="center">{booth.description}</ThemedText>
        <ThemedText variant="caption" align="center" color={colors.textMuted}>
          {t('booth.disclaimer')}
        </ThemedText>
      </Card>
      <Section title={t('booth.opportunities')}>
        <Card style={styles.opportunities}>
          {booth.opportunities.map(opportunity => (
            <Row key={opportunity} gap={spacing.md}>
              <ArtTile
                name={OPPORTUNITY_ART[opportunity]}
                size={44}
                color={colors.lilac}
              />
              <View style={styles.text}>
                <ThemedText variant="bodyStrong">
                  {t(`opportunities.${opportunity}.title`)}
                </ThemedText>
                <ThemedText variant="caption" color={colors.textMuted}>
                  {t(`opportunities.${opportunity}.description`)}
                </ThemedText>
              </View>
            </Row>
          ))}
          <Button
            label={t('booth.website')}
            icon={ExternalLink}
            variant="secondary"
            isCompact
            onPress={() => openLink(booth.website)}
          />
          <ThemedText variant="caption" align="center" color={colors.textMuted}>
            {t('booth.websiteHint', {
              host: booth.website.split('/')[2].replace(/^www\./, ''),
            })}
          </ThemedText>
        </Card>
      </Section>
    </>
  );
}

const styles = StyleSheet.create({
  front: { flexGrow: 0 },
  opportunities: { gap: spacing.md },
  text: { flex: 1 },
});
