import Pause from 'lucide-react-native/icons/pause';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { gamePalettes } from '../../theme/arcadePalette';
import { colors, spacing } from '../../theme/tokens';
import { IconButton } from '../common/IconButton';
import { ProgressBar } from '../common/ProgressBar';
import { Row } from '../layout/Row';
import { Screen } from '../layout/Screen';
import { usePlayControls } from './PlayContext';

interface GameLayoutProps {
  /** The progress through the play, from 0 to 1. */
  fraction: number;
  /** Replaces the progress bar. */
  timer?: ReactNode;
  status?: ReactNode;
  footer?: ReactNode;
  /** False where scrolling would compete with a drag gesture. */
  isScrollable?: boolean;
  children: ReactNode;
}

export function GameLayout({
  fraction,
  timer,
  status,
  ...screenProps
}: GameLayoutProps): ReactElement {
  const { t } = useTranslation('arcade');
  const { gameId, pauseGame } = usePlayControls();
  const { backdrop, accent } = gamePalettes[gameId];

  return (
    <Screen
      {...screenProps}
      backdrop={backdrop}
      leading="none"
      contentStyle={Boolean(screenProps.footer) && styles.aboveFooter}
      headerRight={status}
      headerCenter={
        <Row gap={spacing.md}>
          <IconButton icon={Pause} label={t('pause')} onPress={pauseGame} />
          <View style={styles.bar}>
            {timer || (
              <ProgressBar
                fraction={fraction}
                label={t('progress')}
                color={accent}
                height={spacing.md}
                style={styles.track}
              />
            )}
          </View>
        </Row>
      }
    />
  );
}

const styles = StyleSheet.create({
  aboveFooter: { paddingBottom: spacing.xs },
  bar: { flex: 1 },
  track: { backgroundColor: colors.glass },
});
