import ChartLine from 'lucide-react-native/icons/chart-line';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Glim } from '../../components/common/Glim';
import { IconButton } from '../../components/common/IconButton';
import { SpeechBubble } from '../../components/common/SpeechBubble';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { RoomDoor } from '../../components/interviews/RoomDoor';
import { Grid } from '../../components/layout/Grid';
import { Screen } from '../../components/layout/Screen';
import {
  useAssessmentHistory,
  useScenarios,
} from '../../hooks/assessment/useAssessmentQueries';
import {
  useInterviewFormats,
  useInterviewHistory,
} from '../../hooks/interviews/useInterviewQueries';
import type { ScreenProps } from '../../navigation/types';
import { getBestScores } from '../../utils/interviews/promptProgress';

export function InterviewRoomsScreen({
  navigation,
}: ScreenProps<'InterviewRooms'>): ReactElement {
  const { t } = useTranslation('interviews');
  const formatsQuery = useInterviewFormats();
  const history = useInterviewHistory().data;
  const scenarios = useScenarios().data?.items ?? [];
  const assessments = useAssessmentHistory().data?.items ?? [];
  const playedScenarioIds = new Set(
    assessments.flatMap(({ report }) =>
      report.exercises.map(exercise => exercise.scenarioId),
    ),
  );

  return (
    <Screen
      title={t('rooms.title')}
      backdrop="careers"
      headerRight={
        <IconButton
          icon={ChartLine}
          label={t('history.title')}
          onPress={() => navigation.navigate('InterviewHistory')}
        />
      }
    >
      <QueryContent
        query={formatsQuery}
        skeleton={<Skeleton blockHeights={[64, 190, 190, 190]} />}
      >
        {formats => (
          <>
            <SpeechBubble
              portrait={<Glim pose="point" size={56} />}
              text={t('rooms.welcome')}
            />
            <Grid columnCount={2}>
              {formats.items.map(format => (
                <RoomDoor
                  key={format.id}
                  formatId={format.id}
                  name={format.name}
                  summary={format.summary}
                  personArt={format.interviewer.art}
                  objectArt={format.art}
                  doneCount={getBestScores(history, format.id).size}
                  totalCount={format.prompts.length}
                  onPress={() =>
                    navigation.navigate('InterviewLobby', {
                      formatId: format.id,
                    })
                  }
                />
              ))}
              <RoomDoor
                formatId="competency"
                name={t('centre.title')}
                summary={t('centre.summary')}
                personArt="office_building"
                objectArt="sports_medal"
                doneCount={playedScenarioIds.size}
                totalCount={Math.max(1, scenarios.length)}
                onPress={() => navigation.navigate('AssessmentCentre')}
              />
            </Grid>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
