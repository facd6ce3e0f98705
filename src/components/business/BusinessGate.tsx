import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Business } from '../../games/business/types';
import { useDocument } from '../../hooks/useDocument';
import { businessDocument } from '../../store/writes/businessWrites';
import { QueryContent } from '../feedback/QueryContent';
import { StateMessage } from '../feedback/StateMessage';
import { Screen } from '../layout/Screen';

export interface BusinessStepProps {
  business: Business;
  saveBusiness: (business: Business) => void;
}

interface BusinessGateProps {
  isReady: (business: Business) => boolean;
  children: (props: BusinessStepProps) => ReactElement;
}

/** Draws `children` once the business has loaded and `isReady`. Another device may have moved it to a different stage. */
export function BusinessGate({
  isReady,
  children,
}: BusinessGateProps): ReactElement {
  const { t } = useTranslation('business');
  const navigation = useNavigation();
  const { query, saveContent, conflict } = useDocument(businessDocument);
  const portfolio = query.data?.content;

  if (portfolio?.current && !conflict && isReady(portfolio.current)) {
    return children({
      business: portfolio.current,
      saveBusiness: current => saveContent({ ...portfolio, current }),
    });
  }
  return (
    <Screen title={t('home.title')} backdrop="startup">
      <QueryContent query={query}>
        {() => (
          <StateMessage
            art="convenience_store"
            title={t('movedOn.title')}
            message={t('movedOn.message')}
            action={{ label: t('movedOn.action'), onPress: navigation.goBack }}
          />
        )}
      </QueryContent>
    </Screen>
  );
}
