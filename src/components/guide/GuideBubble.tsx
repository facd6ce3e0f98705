import { useNavigation } from '@react-navigation/native';
import Bookmark from 'lucide-react-native/icons/bookmark';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { GuideMessageItem } from '../../api/generated/guideApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { Glim } from '../common/Glim';
import { SpeechBubble } from '../common/SpeechBubble';
import { ThemedText } from '../common/ThemedText';
import { HelpLines } from '../safety/HelpLines';
import { GuideCardButton } from './GuideCardButton';

const PORTRAIT_SIZE = 44;

export function GuideBubble({
  message,
}: {
  message: GuideMessageItem;
}): ReactElement {
  const { t } = useTranslation('guide');
  const navigation = useNavigation();
  const { role, text, extras } = message;

  if (role === 'user') {
    return (
      <View style={styles.ownBubble}>
        <ThemedText color={colors.textOnAccent}>{text}</ThemedText>
      </View>
    );
  }
  return (
    <View style={styles.reply}>
      <SpeechBubble
        portrait={
          <Glim
            size={PORTRAIT_SIZE}
            pose={extras.cards.length > 0 ? 'point' : 'hello'}
          />
        }
        text={text}
      />
      {extras.hasHelpLines && <HelpLines />}
      <View style={styles.attachments}>
        {extras.hasSavedGoal && (
          <Chip
            label={t('chat.goalSaved')}
            trailingIcon={Bookmark}
            isSelected
            selectedColor={colors.success}
            onPress={() => navigation.navigate('GuideMemory')}
          />
        )}
        {extras.cards.map(card => (
          <GuideCardButton key={`${card.screen}/${card.id}`} card={card} />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ownBubble: {
    alignSelf: 'flex-end',
    maxWidth: '82%',
    paddingHorizontal: spacing.lg - 2,
    paddingVertical: spacing.md - 2,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xs,
    backgroundColor: colors.lilac,
  },
  reply: { gap: spacing.sm },
  attachments: { gap: spacing.sm, marginLeft: PORTRAIT_SIZE + spacing.sm },
});
