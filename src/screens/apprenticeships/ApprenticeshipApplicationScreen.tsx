import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  type ApprenticeshipApplicationRequest,
  apprenticeshipTrackerApi,
} from '../../api/generated/apprenticeshipTrackerApi';
import { ApplicationForm } from '../../components/apprenticeships/ApplicationForm';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useDraft } from '../../hooks/useDraft';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { useServices } from '../../services/ServicesContext';
import {
  deleteApplicationWrite,
  REJECTED_APPLICATION_KEY,
  saveApplicationWrite,
} from '../../store/writes/apprenticeshipsWrites';

const BLANK_APPLICATION: ApprenticeshipApplicationRequest = {
  reference: null,
  title: '',
  employer: '',
  stage: 'interested',
  closingDate: null,
  notes: '',
};

export function ApprenticeshipApplicationScreen({
  route,
}: ScreenProps<'ApprenticeshipApplication'>): ReactElement {
  const { t } = useTranslation('apprenticeships');
  const { applicationId, standard } = route.params;
  const query = useCachedQuery(
    apprenticeshipTrackerApi.endpoints.listApprenticeshipApplications,
    undefined,
  );
  const saveApplication = useWrite(saveApplicationWrite);
  const deleteApplication = useWrite(deleteApplicationWrite);
  const [draft, , clearDraft] = useDraft(
    REJECTED_APPLICATION_KEY,
    BLANK_APPLICATION,
  );
  const { ids } = useServices();

  if (!query.data) {
    return (
      <Screen
        title={t(applicationId ? 'form.editTitle' : 'form.addTitle')}
        backdrop="careers"
      >
        <QueryContent query={query}>{() => null}</QueryContent>
      </Screen>
    );
  }

  const application = query.data.items.find(({ id }) => id === applicationId);
  const { reference, title, employer, stage, closingDate, notes } =
    application ?? { ...draft, ...standard };
  return (
    <ApplicationForm
      initialValues={{ title, employer, stage, closingDate, notes }}
      limits={query.data}
      onSave={values => {
        saveApplication({
          applicationId: applicationId ?? ids.createUuid(),
          body: { ...values, reference },
        });
        if (!application) {
          clearDraft();
        }
      }}
      onRemove={
        applicationId === undefined
          ? undefined
          : () => deleteApplication({ applicationId })
      }
    />
  );
}
