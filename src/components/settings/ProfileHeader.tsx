import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getHouse } from '../../config/houses';
import { useProfile } from '../../hooks/useProfile';
import { colors, spacing } from '../../theme/tokens';
import { PlayerIdentity } from '../account/PlayerIdentity';
import { ArtTile } from '../common/ArtTile';
import { Tag } from '../common/Tag';
import { ThemedText } from '../common/ThemedText';
import { Row } from '../layout/Row';

const PICTURE_SIZE = 84;

export function ProfileHeader(): ReactElement {
  const { t } = useTranslation(['settings', 'common']);
  const { role, avatar, displayName, email, username, houseId, school } =
    useProfile();
  const house = houseId ? getHouse(houseId) : undefined;

  return (
    <>
      {role === 'student' ? (
        <PlayerIdentity avatar={avatar} />
      ) : (
        <Row gap={spacing.lg}>
          <ArtTile
            name={role === 'teacher' ? 'graduation_cap' : 'shield'}
            size={PICTURE_SIZE}
            color={colors.lilac}
          />
          <ThemedText variant="heading" style={styles.name}>
            {displayName}
          </ThemedText>
        </Row>
      )}
      <View style={styles.details}>
        <Row isWrapping gap={spacing.xs}>
          {house && (
            <Tag
              art={house.art}
              label={t(`common:houses.${house.key}.name`)}
              color={house.color}
            />
          )}
          {role !== 'student' && <Tag label={t(`profile.${role}`)} />}
          {school && <Tag label={school.name} />}
        </Row>
        {email && (
          <ThemedText variant="caption" color={colors.textMuted}>
            {email}
          </ThemedText>
        )}
        {username && school && (
          <ThemedText variant="caption" color={colors.textMuted}>
            {t('profile.schoolSignIn', { username, code: school.code })}
          </ThemedText>
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  name: { flex: 1 },
  details: { gap: spacing.xs },
});
