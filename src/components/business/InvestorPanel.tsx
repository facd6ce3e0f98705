import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { INVESTORS } from '../../games/business/investors';
import type { InvestorId } from '../../games/business/types';
import { useContentLayout } from '../../hooks/useContentLayout';
import { colors, spacing } from '../../theme/tokens';
import { ThemedText } from '../common/ThemedText';
import { DeskScene } from '../interviews/DeskScene';

const TALL_SCENE = { height: 380, personScale: 2.3 };

interface InvestorPanelProps {
  investorIds: InvestorId[];
  speakerId?: InvestorId;
}

export function InvestorPanel({
  investorIds,
  speakerId,
}: InvestorPanelProps): ReactElement {
  const { t } = useTranslation('business');
  const { isTall } = useContentLayout();
  const sceneSize = isTall ? TALL_SCENE : { height: speakerId ? 144 : 124 };
  const people = investorIds.map(id => ({
    name: t(`investors.${id}.name`),
    art: INVESTORS[id].art,
  }));

  return (
    <View style={styles.panel}>
      <DeskScene
        formatId="technical"
        people={people}
        speakerName={speakerId && t(`investors.${speakerId}.name`)}
        {...sceneSize}
      />
      <View style={styles.priorities}>
        {investorIds.map(id => (
          <ThemedText
            key={id}
            variant="caption"
            color={colors.textMuted}
            align="center"
            maxFontSizeMultiplier={1.3}
            style={styles.priority}
          >
            {t(`priorities.${INVESTORS[id].priority}.summary`)}
          </ThemedText>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.xs },
  priorities: { flexDirection: 'row' },
  priority: { flex: 1 },
});
