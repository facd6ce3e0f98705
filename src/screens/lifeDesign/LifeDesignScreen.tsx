import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lifeDesignApi } from '../../api/generated/lifeDesignApi';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/RowCard';
import { ThemedText } from '../../components/common/ThemedText';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { EnvelopeScene } from '../../components/lifeDesign/EnvelopeScene';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useQueuedWrites } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { useAppSelector } from '../../store/hooks';
import {
  createLetterWrite,
  LETTER_DRAFT_KEY,
} from '../../store/writes/lifeDesignWrites';
import { colors } from '../../theme/tokens';
import { formatDate } from '../../utils/format';

export function LifeDesignScreen({
  navigation,
}: ScreenProps<'LifeDesign'>): ReactElement {
  const { t } = useTranslation('lifeDesign');
  const query = useCachedQuery(lifeDesignApi.endpoints.listLetters, undefined);
  // Stores the questions, so that they can be answered offline.
  useCachedQuery(lifeDesignApi.endpoints.getLifeDesignQuestions, undefined);
  const hasDraft = useAppSelector(state => LETTER_DRAFT_KEY in state.drafts);
  const queuedLetters = useQueuedWrites(createLetterWrite);
  const letterCount = (query.data?.items.length ?? 0) + queuedLetters.length;

  function renderFooter(maxCount: number): ReactElement {
    if (letterCount >= maxCount) {
      return <Notice message={t('home.full', { count: maxCount })} />;
    }
    const startLabel = t(letterCount > 0 ? 'home.again' : 'home.start');

    return (
      <Button
        label={hasDraft ? t('home.resume') : startLabel}
        onPress={() => navigation.navigate('LifeDesignQuestions')}
      />
    );
  }

  return (
    <Screen
      title={t('title')}
      backdrop="sky"
      footer={query.data && renderFooter(query.data.maxCount)}
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[200, 80, 80]} />}
      >
        {({ items }) => (
          <>
            <EnvelopeScene
              title={t('home.heading')}
              message={t('home.message')}
            >
              <ThemedText
                variant="caption"
                color={colors.textMuted}
                align="center"
              >
                {t('home.privacy')}
              </ThemedText>
            </EnvelopeScene>
            {letterCount > 0 && (
              <Section title={t('home.letters')}>
                {queuedLetters.map(({ letterId }) => (
                  <RowCard
                    key={letterId}
                    art="postbox"
                    accentColor={colors.pink}
                    title={t('home.letterTitle')}
                    subtitle={t('home.inPost')}
                    onPress={() =>
                      navigation.navigate('Letter', { letterId, isNew: true })
                    }
                  />
                ))}
                {items.map(({ id, createdAt }) => (
                  <RowCard
                    key={id}
                    art="love_letter"
                    accentColor={colors.pink}
                    title={t('home.letterTitle')}
                    subtitle={formatDate(createdAt)}
                    onPress={() =>
                      navigation.navigate('Letter', { letterId: id })
                    }
                  />
                ))}
              </Section>
            )}
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
