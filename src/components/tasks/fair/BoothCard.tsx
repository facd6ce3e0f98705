import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Booth } from '../../../api/generated/employersApi';
import { colors } from '../../../theme/tokens';
import { Card } from '../../common/Card';
import { Tag } from '../../common/Tag';
import { ThemedText } from '../../common/ThemedText';
import { boothCardStyle, BoothFront } from './BoothFront';

export function BoothCard({ booth }: { booth: Booth }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  return (
    <Card
      style={boothCardStyle}
      onPress={() =>
        navigation.navigate('EmployerBooth', { employerId: booth.id })
      }
    >
      <BoothFront employer={booth} stripeCount={7} />
      <ThemedText
        variant="subheading"
        align="center"
        maxFontSizeMultiplier={1.4}
      >
        {booth.name}
      </ThemedText>
      <ThemedText
        variant="caption"
        align="center"
        color={colors.textMuted}
        maxFontSizeMultiplier={1.4}
      >
        {booth.sectorName}
      </ThemedText>
      {booth.isVisited && (
        <Tag
          icon={Check}
          label={t('fair.visited')}
          color={colors.success}
          style={styles.tag}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ tag: { alignSelf: 'center' } });
