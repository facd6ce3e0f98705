import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Command, Program } from '../../../games/robot-route/program';
import { gamePalettes } from '../../../theme/arcadePalette';
import { colors, radii, sizes, spacing } from '../../../theme/tokens';
import { SpringPressable } from '../../common/SpringPressable';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { COMMAND_ICONS } from './commandIcons';

interface ProgramStripProps {
  program: Program;
  activeBlockIndex: number | null;
  isLocked: boolean;
  onCycleRepeatCount: (blockIndex: number) => void;
}

function CommandBlock({
  command,
  isActive = false,
}: {
  command: Command;
  isActive?: boolean;
}): ReactElement {
  const { t } = useTranslation('games');
  const Icon = COMMAND_ICONS[command];
  return (
    <View
      accessible
      role="img"
      aria-label={t(`robotRoute.commands.${command}`)}
      style={[styles.command, isActive && styles.active]}
    >
      <Icon
        color={colors.textOnAccent}
        size={sizes.iconSmall}
        strokeWidth={3}
      />
    </View>
  );
}

export function ProgramStrip({
  program,
  activeBlockIndex,
  isLocked,
  onCycleRepeatCount,
}: ProgramStripProps): ReactElement {
  const { t } = useTranslation('games');
  return (
    <Row isWrapping gap={spacing.xs} style={styles.strip}>
      {program.blocks.length === 0 && (
        <ThemedText variant="caption" color={colors.textMuted}>
          {t('robotRoute.emptyProgram')}
        </ThemedText>
      )}
      {program.blocks.map((block, index) =>
        block.kind === 'command' ? (
          <CommandBlock
            key={index}
            command={block.command}
            isActive={index === activeBlockIndex}
          />
        ) : (
          <SpringPressable
            key={index}
            aria-label={t('robotRoute.loopLabel', {
              times: block.repeatCount,
              steps: block.body
                .map(command => t(`robotRoute.commands.${command}`))
                .join(', '),
            })}
            disabled={isLocked}
            onPress={() => onCycleRepeatCount(index)}
            style={[styles.loop, index === activeBlockIndex && styles.active]}
          >
            <ThemedText variant="subheading" color={colors.textOnAccent}>
              ×{block.repeatCount}
            </ThemedText>
            {block.body.map((command, bodyIndex) => (
              <CommandBlock key={bodyIndex} command={command} />
            ))}
            {program.isLoopOpen && index === program.blocks.length - 1 && (
              <View style={[styles.command, styles.cursor]} />
            )}
          </SpringPressable>
        ),
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  strip: {
    alignContent: 'center',
    minHeight: sizes.control,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.glass,
  },
  command: {
    width: spacing.xl,
    height: spacing.xxl,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.small,
    backgroundColor: gamePalettes['robot-route'].accent,
  },
  loop: {
    maxWidth: '100%',
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    gap: 2,
    paddingHorizontal: spacing.xs + 2,
    borderRadius: radii.small,
    backgroundColor: colors.orange,
  },
  cursor: {
    borderWidth: 2,
    borderStyle: 'dashed',
    borderColor: colors.textOnAccent,
    backgroundColor: colors.transparent,
  },
  active: { backgroundColor: colors.primary },
});
