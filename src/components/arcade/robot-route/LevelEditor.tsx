import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Square from 'lucide-react-native/icons/square';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { RobotLevel } from '../../../api/generated/arcadeApi';
import { getItemAt } from '../../../games/collections';
import {
  appendCommand,
  closeLoop,
  COMMANDS,
  countBlocks,
  cycleRepeatCount,
  EMPTY_PROGRAM,
  openLoop,
  type Program,
  removeLastBlock,
} from '../../../games/robot-route/program';
import {
  createFirstFrame,
  getBlockLimit,
  type RobotRun,
  runProgram,
} from '../../../games/robot-route/rules';
import { useSceneLayout } from '../../../hooks/arcade/useSceneLayout';
import { useAnnouncement } from '../../../hooks/useAnnouncement';
import { useFeedback } from '../../../hooks/useFeedback';
import { gamePalettes } from '../../../theme/arcadePalette';
import { colors } from '../../../theme/tokens';
import { Button } from '../../common/Button';
import { StatPill } from '../../common/StatPill';
import { Tag } from '../../common/Tag';
import { ThemedText } from '../../common/ThemedText';
import { Row } from '../../layout/Row';
import { GameKey } from '../GameKey';
import { GameLayout } from '../GameLayout';
import { GameTimeout } from '../GameTimeout';
import { KeyRow } from '../KeyRow';
import { COMMAND_ICONS } from './commandIcons';
import { ProgramStrip } from './ProgramStrip';
import { Warehouse } from './Warehouse';

const FRAME_DURATION_MS = 280;

interface LevelEditorProps {
  level: RobotLevel;
  fraction: number;
  onSolved: (program: Program) => void;
}

export function LevelEditor({
  level,
  fraction,
  onSolved,
}: LevelEditorProps): ReactElement {
  const { t } = useTranslation('games');
  const playFeedback = useFeedback();
  const { isShortScreen } = useSceneLayout();
  const [program, setProgram] = useState(EMPTY_PROGRAM);
  const [playback, setPlayback] = useState<{
    run: RobotRun;
    frameIndex: number;
  } | null>(null);
  const frame = playback
    ? getItemAt(playback.run.frames, playback.frameIndex)
    : createFirstFrame(level);
  const isRunning =
    playback !== null && playback.frameIndex < playback.run.frames.length - 1;
  const outcome = playback && !isRunning ? playback.run.outcome : null;
  const blockCount = countBlocks(program);
  const blockLimit = getBlockLimit(level);
  const canAddBlock = !isRunning && blockCount < blockLimit;
  const message = outcome ? t(`robotRoute.outcomes.${outcome}`) : level.tip;
  useAnnouncement(message);

  function editProgram(edited: Program): void {
    playFeedback('tap');
    setPlayback(null);
    setProgram(edited);
  }

  function startRun(): void {
    const closedProgram = closeLoop(program);
    setProgram(closedProgram);
    setPlayback({ run: runProgram(level, closedProgram), frameIndex: 0 });
  }

  function showFrame(run: RobotRun, frameIndex: number): void {
    setPlayback({ run, frameIndex });
    if (frameIndex === run.frames.length - 1) {
      playFeedback(run.outcome === 'completed' ? 'correct' : 'mistake');
    }
  }

  return (
    <GameLayout
      fraction={fraction}
      status={
        <StatPill
          art="puzzle_piece"
          text={`${blockCount} / ${blockLimit}`}
          accessibilityLabel={t('robotRoute.blocksUsed', {
            used: blockCount,
            limit: blockLimit,
          })}
        />
      }
      footer={
        outcome === 'completed' ? (
          <Button label={t('continue')} onPress={() => onSolved(program)} />
        ) : (
          <>
            <KeyRow>
              {COMMANDS.map(command => (
                <GameKey
                  key={command}
                  icon={COMMAND_ICONS[command]}
                  color={gamePalettes['robot-route'].accent}
                  label={t(`robotRoute.commands.${command}`)}
                  isDisabled={!canAddBlock}
                  onPress={() => editProgram(appendCommand(program, command))}
                />
              ))}
              <GameKey
                icon={program.isLoopOpen ? Check : Repeat}
                color={colors.orange}
                label={t(
                  program.isLoopOpen ? 'robotRoute.endLoop' : 'robotRoute.loop',
                )}
                isDisabled={!program.isLoopOpen && !canAddBlock}
                onPress={() =>
                  editProgram(
                    program.isLoopOpen ? closeLoop(program) : openLoop(program),
                  )
                }
              />
            </KeyRow>
            <KeyRow>
              <Button
                label={t('undo')}
                icon={Delete}
                variant="secondary"
                isCompact
                isDisabled={isRunning || blockCount === 0}
                onPress={() => editProgram(removeLastBlock(program))}
              />
              <Button
                label={t(isRunning ? 'robotRoute.stop' : 'robotRoute.run')}
                icon={isRunning ? Square : Play}
                isCompact
                isDisabled={blockCount === 0}
                onPress={isRunning ? () => setPlayback(null) : startRun}
              />
            </KeyRow>
          </>
        )
      }
    >
      {isRunning && (
        <GameTimeout
          key={playback.frameIndex}
          durationMs={FRAME_DURATION_MS}
          onElapsed={() => showFrame(playback.run, playback.frameIndex + 1)}
        />
      )}
      <View>
        <Row style={styles.heading}>
          <ThemedText role="heading" variant="subheading">
            {level.name}
          </ThemedText>
          <Tag
            art="star"
            color={colors.primary}
            label={t('robotRoute.target', { blocks: level.targetBlockCount })}
          />
        </Row>
        <ThemedText
          variant={isShortScreen ? 'caption' : 'body'}
          color={outcome ? colors.primary : colors.textMuted}
        >
          {program.isLoopOpen ? t('robotRoute.loopHint') : message}
        </ThemedText>
      </View>
      <Warehouse
        level={level}
        frame={frame}
        hasCrashed={outcome === 'crashed'}
      />
      <ProgramStrip
        program={program}
        activeBlockIndex={frame.blockIndex}
        isLocked={isRunning || outcome === 'completed'}
        onCycleRepeatCount={blockIndex =>
          editProgram(cycleRepeatCount(program, blockIndex))
        }
      />
    </GameLayout>
  );
}

const styles = StyleSheet.create({
  heading: { flexWrap: 'wrap', justifyContent: 'space-between' },
});
