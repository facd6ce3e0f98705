import Dices from 'lucide-react-native/icons/dices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { toApiError } from '../../api/apiError';
import type { Avatar } from '../../api/generated/onboardingApi';
import { useRerollDisplayNameMutation } from '../../api/generated/profileApi';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { profileUpdated } from '../../store/sessionSlice';
import { colors, radii, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const HEIGHT_FRACTION = 0.15;

/** The player's avatar beside their generated name, which they can replace. */
export function PlayerIdentity({ avatar }: { avatar: Avatar }): ReactElement {
  const { t } = useTranslation('onboarding');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { displayName } = useProfile();
  const avatarSize = useWindowDimensions().height * HEIGHT_FRACTION;
  const [rerollDisplayName, { isLoading }] = useRerollDisplayNameMutation();

  async function requestNewName(): Promise<void> {
    const { data, error } = await rerollDisplayName();
    if (data) {
      dispatch(profileUpdated(data));
    } else {
      showToast('error', toApiError(error).message);
    }
  }

  return (
    <Row gap={spacing.md}>
      <View style={styles.frame}>
        <PlayerAvatar avatar={avatar} size={avatarSize} />
      </View>
      <View style={styles.details}>
        <View accessible aria-live="polite">
          <ThemedText
            variant="caption"
            color={colors.textMuted}
            maxFontSizeMultiplier={1.3}
          >
            {t('avatar.nameLabel')}
          </ThemedText>
          <ThemedText variant="heading">{displayName}</ThemedText>
        </View>
        <Button
          isCompact
          variant="secondary"
          icon={Dices}
          label={t('avatar.reroll')}
          isLoading={isLoading}
          onPress={requestNewName}
          style={styles.button}
        />
      </View>
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: {
    borderRadius: radii.pill,
    borderWidth: spacing.xs,
    borderColor: colors.white,
  },
  details: { flex: 1, gap: spacing.sm },
  button: { alignSelf: 'flex-start' },
});
