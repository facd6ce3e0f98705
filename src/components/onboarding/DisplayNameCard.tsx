import Dices from 'lucide-react-native/icons/dices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { toApiError } from '../../api/apiError';
import { useRerollDisplayNameMutation } from '../../api/generated/profileApi';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { useAppDispatch } from '../../store/hooks';
import { profileUpdated } from '../../store/sessionSlice';
import { colors, spacing } from '../../theme/tokens';
import { Card } from '../common/Card';
import { IconButton } from '../common/IconButton';
import { ThemedText } from '../common/ThemedText';

export function DisplayNameCard(): ReactElement {
  const { t } = useTranslation('onboarding');
  const dispatch = useAppDispatch();
  const showToast = useToast();
  const { displayName } = useProfile();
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
    <Card style={styles.card}>
      <View accessible aria-live="polite" style={styles.text}>
        <ThemedText variant="caption" color={colors.textMuted}>
          {t('avatar.nameLabel')}
        </ThemedText>
        <ThemedText variant="heading">{displayName}</ThemedText>
      </View>
      <IconButton
        icon={Dices}
        label={t('avatar.reroll')}
        isDisabled={isLoading}
        onPress={requestNewName}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: spacing.md,
  },
  text: { flex: 1 },
});
