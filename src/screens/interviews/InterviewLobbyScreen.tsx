import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScoreRing } from '../../components/charts/ScoreRing';
import { Art } from '../../components/common/Art';
import { Button } from '../../components/common/Button';
import { Chip } from '../../components/common/Chip';
import { RowCard } from '../../components/common/RowCard';
import { SpeechBubble } from '../../components/common/SpeechBubble';
import { QueryContent } from '../../components/feedback/QueryContent';
import { DeskScene } from '../../components/interviews/DeskScene';
import { UnavailableMessage } from '../../components/interviews/UnavailableMessage';
import { Screen } from '../../components/layout/Screen';
import { ScrollRow } from '../../components/layout/ScrollRow';
import { Section } from '../../components/layout/Section';
import { SKILL_APPEARANCE } from '../../config/skills';
import {
  useInterviewFormats,
  useInterviewHistory,
} from '../../hooks/interviews/useInterviewQueries';
import { useQueuedWrites } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { submitAnswerWrite } from '../../store/writes/interviewsWrites';
import { roomPalettes } from '../../theme/interviewPalette';
import {
  getBestScores,
  recommendPrompt,
} from '../../utils/interviews/promptProgress';

export function InterviewLobbyScreen({
  navigation,
  route,
}: ScreenProps<'InterviewLobby'>): ReactElement {
  const { t } = useTranslation(['interviews', 'common']);
  const { formatId } = route.params;
  const formatsQuery = useInterviewFormats();
  const bestScores = getBestScores(useInterviewHistory().data, formatId);
  const queuedWrites = useQueuedWrites(submitAnswerWrite);
  const [chosenSectorId, setChosenSectorId] = useState<string>();
  const { accent, backdrop } = roomPalettes[formatId];
  const format = formatsQuery.data?.items.find(({ id }) => id === formatId);

  if (!format) {
    return (
      <Screen title={t('rooms.title')} backdrop={backdrop}>
        <QueryContent query={formatsQuery}>
          {() => <UnavailableMessage />}
        </QueryContent>
      </Screen>
    );
  }

  const queuedPromptIds = queuedWrites
    .filter(({ body }) => body.formatId === formatId)
    .map(({ body }) => body.promptId);
  const sectorId =
    chosenSectorId ?? recommendPrompt(format.prompts, bestScores).sectorId;
  const prompts = format.prompts.filter(prompt => prompt.sectorId === sectorId);
  const openPrompt = (promptId: string) =>
    navigation.navigate('InterviewQuestion', { formatId, promptId });

  return (
    <Screen
      title={format.name}
      backdrop={backdrop}
      footer={
        <Button
          label={t('lobby.start')}
          onPress={() =>
            openPrompt(recommendPrompt(prompts, bestScores, queuedPromptIds).id)
          }
        />
      }
    >
      <DeskScene
        formatId={formatId}
        people={
          format.candidates.length > 0
            ? format.candidates
            : [format.interviewer]
        }
      />
      <SpeechBubble
        portrait={
          format.candidates.length > 0 && (
            <Art name={format.interviewer.art} size={56} />
          )
        }
        speakerName={t('lobby.interviewer', format.interviewer)}
        text={format.tip}
      />
      <Section
        title={t('lobby.questions')}
        note={t('rooms.progress', {
          doneCount: bestScores.size,
          totalCount: format.prompts.length,
        })}
      >
        {format.sectors.length > 0 && (
          <ScrollRow>
            {format.sectors.map(sector => (
              <Chip
                key={sector.id}
                role="radio"
                label={sector.name}
                art={sector.art}
                selectedColor={accent}
                isSelected={sector.id === sectorId}
                onPress={() => setChosenSectorId(sector.id)}
              />
            ))}
          </ScrollRow>
        )}
        {prompts.map(prompt => {
          const bestScore = bestScores.get(prompt.id);
          return (
            <RowCard
              key={prompt.id}
              art={SKILL_APPEARANCE[prompt.skill].art}
              accentColor={accent}
              title={prompt.text}
              subtitle={t(`common:skills.${prompt.skill}`)}
              trailing={
                bestScore === undefined ? undefined : (
                  <ScoreRing score={bestScore} />
                )
              }
              onPress={() => openPrompt(prompt.id)}
            />
          );
        })}
      </Section>
    </Screen>
  );
}
