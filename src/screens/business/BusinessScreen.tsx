import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { BusinessIsland } from '../../components/business/BusinessIsland';
import { BusinessOverview } from '../../components/business/BusinessOverview';
import { JourneyPath } from '../../components/business/JourneyPath';
import { PastBusinessList } from '../../components/business/PastBusinessList';
import { STAGE_ROUTES } from '../../components/business/stageRoutes';
import { Button } from '../../components/common/Button';
import { Glim } from '../../components/common/Glim';
import { SpeechBubble } from '../../components/common/SpeechBubble';
import { ThemedText } from '../../components/common/ThemedText';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { DocumentConflictSheet } from '../../components/feedback/DocumentConflictSheet';
import { DocumentStatus } from '../../components/feedback/DocumentStatus';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { getStage, STARTING_CASH } from '../../games/business/business';
import { archiveBusiness, getBestValue } from '../../games/business/portfolio';
import type { BusinessPortfolio } from '../../games/business/types';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useDocument } from '../../hooks/useDocument';
import type { ScreenProps } from '../../navigation/types';
import { businessDocument } from '../../store/writes/businessWrites';
import { spacing } from '../../theme/tokens';
import { formatSignedPounds } from '../../utils/business/formatBusiness';
import { formatPounds } from '../../utils/format';

export function BusinessScreen({
  navigation,
}: ScreenProps<'Business'>): ReactElement {
  const { t } = useTranslation('business');
  const { isTall } = useContentLayout();
  const { query, saveContent, status, conflict } =
    useDocument(businessDocument);
  const [isConfirmingClosure, setIsConfirmingClosure] = useState(false);
  const business = query.data?.content.current;
  const stage = business ? getStage(business) : undefined;
  const isInProgress =
    stage !== undefined && stage !== 'completed' && stage !== 'failed';

  function renderVersion({ current }: BusinessPortfolio) {
    return (
      <ThemedText>
        {current
          ? t('home.version', {
              name: current.name,
              months: t('monthCount', { count: current.months.length }),
              cash: formatSignedPounds(current.cash),
            })
          : t('home.noBusiness')}
      </ThemedText>
    );
  }

  function renderFooter() {
    if (conflict) {
      return (
        <DocumentConflictSheet
          conflict={conflict}
          renderVersion={renderVersion}
        />
      );
    }
    if (business && stage) {
      return (
        <Button
          label={t(`stageActions.${stage}`, {
            month: business.months.length + 1,
          })}
          onPress={() => navigation.navigate(STAGE_ROUTES[stage])}
        />
      );
    }
    return (
      query.data && (
        <Button
          label={t('home.start')}
          onPress={() => navigation.navigate('NewBusiness')}
        />
      )
    );
  }

  return (
    <Screen
      title={t('home.title')}
      backdrop="startup"
      headerRight={business && <DocumentStatus status={status} />}
      footer={renderFooter()}
      contentStyle={isTall && query.data && styles.tallContent}
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[200, 88, 180]} />}
      >
        {({ content }) => (
          <>
            <BusinessIsland business={content.current} />
            {content.current ? (
              <BusinessOverview
                business={content.current}
                previousBestValue={getBestValue(content.past)}
                onOpenMonth={month =>
                  navigation.navigate('MonthReport', { month })
                }
              />
            ) : (
              <>
                <SpeechBubble
                  portrait={<Glim pose="hello" size={56} />}
                  text={t('home.welcome', {
                    cash: formatPounds(STARTING_CASH),
                  })}
                />
                <JourneyPath currentIndex={0} />
              </>
            )}
            {content.past.length > 0 && (
              <PastBusinessList businesses={content.past} />
            )}
            {isInProgress && !conflict && (
              <Button
                variant="link"
                label={t('closure.action')}
                onPress={() => setIsConfirmingClosure(true)}
              />
            )}
            <ConfirmDialog
              isDestructive
              isOpen={isConfirmingClosure}
              title={t('closure.title')}
              message={t('closure.message')}
              confirmLabel={t('closure.confirm')}
              onCancel={() => setIsConfirmingClosure(false)}
              onConfirm={() => {
                saveContent(archiveBusiness(content));
                setIsConfirmingClosure(false);
              }}
            />
          </>
        )}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  tallContent: { justifyContent: 'center', gap: spacing.lg },
});
