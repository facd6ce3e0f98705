import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  activitiesApi,
  type ActivitySuggestion,
} from '../../api/generated/activitiesApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { colors } from '../../theme/tokens';
import { Button } from '../common/Button';
import { RowCard } from '../common/RowCard';
import { QueryContent } from '../feedback/QueryContent';
import { Section } from '../layout/Section';
import { Sheet } from '../layout/Sheet';
import { SectorGames } from './SectorGames';

/** The footer button of a career's profile, and its sheet of things to try. */
export function CareerTryIt({ careerId }: { careerId: string }): ReactElement {
  const { t } = useTranslation('tasks');
  const navigation = useNavigation();
  const [isOpen, setIsOpen] = useState(false);
  const query = useCachedQuery(activitiesApi.endpoints.listCareerActivities, {
    careerId,
  });

  function openSuggestion({ kind, sourceId }: ActivitySuggestion): void {
    setIsOpen(false);
    if (kind === 'programme') {
      navigation.navigate('Programme', { programmeId: sourceId });
    } else if (kind === 'taster') {
      navigation.navigate('Taster', { tasterId: sourceId });
    } else {
      navigation.navigate('StartupLessons');
    }
  }

  function openGame(gameId: string): void {
    setIsOpen(false);
    navigation.navigate('ArcadeGame', { gameId });
  }

  function renderSuggestions(
    title: string,
    suggestions: ActivitySuggestion[],
  ): ReactElement | false {
    return (
      suggestions.length > 0 && (
        <Section title={title}>
          {suggestions.map(suggestion => (
            <RowCard
              key={suggestion.sourceId}
              title={suggestion.title}
              subtitle={t(`tryIt.kinds.${suggestion.kind}`, {
                source: suggestion.context,
              })}
              art={suggestion.art}
              accentColor={colors.blue}
              onPress={() => openSuggestion(suggestion)}
            />
          ))}
        </Section>
      )
    );
  }

  return (
    <>
      <Button label={t('tryIt.title')} onPress={() => setIsOpen(true)} />
      <Sheet
        title={t('tryIt.title')}
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
      >
        <QueryContent query={query}>
          {({ items, sectorId }) => (
            <>
              {renderSuggestions(
                t('tryIt.careerMatches'),
                items.filter(item => item.isCareerMatch),
              )}
              {renderSuggestions(
                t('tryIt.sectorMatches'),
                items.filter(item => !item.isCareerMatch),
              )}
              <SectorGames sectorId={sectorId} onSelect={openGame} />
            </>
          )}
        </QueryContent>
      </Sheet>
    </>
  );
}
