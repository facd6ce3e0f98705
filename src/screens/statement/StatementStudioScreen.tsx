import Check from 'lucide-react-native/icons/check';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { statementApi } from '../../api/generated/statementApi';
import { IconButton } from '../../components/common/IconButton';
import { SegmentedTabs } from '../../components/common/SegmentedTabs';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { CharacterCounter } from '../../components/statement/CharacterCounter';
import { ShareStatementButton } from '../../components/statement/ShareStatementButton';
import { StatementDraftProvider } from '../../components/statement/StatementDraftContext';
import {
  STUDIO_TABS,
  type StudioTab,
  StudioTabContent,
} from '../../components/statement/StudioTabContent';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useCelebrationPause } from '../../hooks/useCelebrationPause';
import { useKeyboardHeight } from '../../hooks/useKeyboardHeight';

const SKELETON_HEIGHTS = [72, 280];

export function StatementStudioScreen(): ReactElement {
  const { t } = useTranslation('statement');
  const [tab, setTab] = useState<StudioTab>('write');
  const studioQuery = useCachedQuery(
    statementApi.endpoints.getStatementStudio,
    undefined,
  );
  const keyboardHeight = useKeyboardHeight();
  const studio = studioQuery.data;
  const skeleton = <Skeleton blockHeights={SKELETON_HEIGHTS} />;
  useCelebrationPause(tab === 'write');

  return (
    <StatementDraftProvider maxCharacters={studio?.limits.maxCharacters}>
      <Screen
        title={t('title')}
        backdrop="university"
        headerRight={
          keyboardHeight > 0 ? (
            <IconButton
              icon={Check}
              label={t('editor.stopTyping')}
              isActive
              onPress={Keyboard.dismiss}
            />
          ) : (
            studio && <ShareStatementButton questions={studio.questions} />
          )
        }
        footer={
          tab === 'write' &&
          studio && <CharacterCounter max={studio.limits.maxCharacters} />
        }
      >
        {keyboardHeight === 0 && (
          <SegmentedTabs
            tabs={STUDIO_TABS.map(value => ({
              value,
              label: t(`tabs.${value}`),
            }))}
            value={tab}
            onChange={setTab}
          />
        )}
        <QueryContent query={studioQuery} skeleton={skeleton}>
          {loadedStudio => (
            <StudioTabContent
              tab={tab}
              studio={loadedStudio}
              keyboardHeight={keyboardHeight}
              skeleton={skeleton}
            />
          )}
        </QueryContent>
      </Screen>
    </StatementDraftProvider>
  );
}
