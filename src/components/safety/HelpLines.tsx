import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import Phone from 'lucide-react-native/icons/phone';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/ServicesContext';
import { colors, sizes, spacing } from '../../theme/tokens';
import { RowCard } from '../common/RowCard';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';

const HELP_LINES = [
  {
    key: 'childline',
    url: 'tel:08001111',
    art: 'purple_heart',
    color: colors.lilac,
    icon: Phone,
  },
  {
    key: 'shout',
    url: 'sms:85258',
    art: 'speech_balloon',
    color: colors.blue,
    icon: MessageSquareText,
  },
  {
    key: 'emergency',
    url: 'tel:999',
    art: 'police_car_light',
    color: colors.error,
    icon: Phone,
  },
] as const;

/** The UK help lines for young people. They are part of the app, so they work offline. */
export function HelpLines(): ReactElement {
  const { t } = useTranslation('settings');
  const { links } = useServices();
  const [hasFailed, setHasFailed] = useState(false);

  return (
    <View style={styles.list}>
      {HELP_LINES.map(({ key, url, art, color, icon: Icon }) => (
        <RowCard
          key={key}
          art={art}
          accentColor={color}
          title={t(`helpLines.${key}.name`)}
          subtitle={t(`helpLines.${key}.description`)}
          trailing={<Icon color={color} size={sizes.icon} />}
          onPress={() => links.openUrl(url).catch(() => setHasFailed(true))}
        >
          <ThemedText variant="bodyStrong" color={color}>
            {t(`helpLines.${key}.action`)}
          </ThemedText>
        </RowCard>
      ))}
      {hasFailed && (
        <Notice tone="warning" message={t('helpLines.cannotCall')} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
});
