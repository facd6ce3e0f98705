import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { CourseApplication } from '../../api/generated/choicesApi';
import { useEntryCycle } from '../../hooks/courses/useEntryCycle';
import { GlimPrompt } from '../common/GlimPrompt';
import { Notice } from '../feedback/Notice';

const URGENT_DAY_COUNT = 30;

/** Says that the planner is private, and warns of a close deadline that applies to the choices. */
export function ApplicationIntro({
  application,
}: {
  application: CourseApplication;
}): ReactElement {
  const { t } = useTranslation('courses');
  const [cycle] = useEntryCycle(application);
  const unsentChoices = application.choices.filter(
    choice => choice.status === 'considering',
  );
  const isEarly = unsentChoices.some(choice => choice.hasEarlyDeadline);
  const daysLeft = cycle?.deadlines.find(
    deadline =>
      deadline.daysLeft !== null && (isEarly || deadline.kind === 'main'),
  )?.daysLeft;
  const isApplyingLater =
    (application.likelyEntryYear ?? 0) > (cycle?.entryYear ?? 0);
  const isUrgent =
    !isApplyingLater &&
    unsentChoices.length > 0 &&
    typeof daysLeft === 'number' &&
    daysLeft <= URGENT_DAY_COUNT;

  return (
    <>
      <GlimPrompt text={t('choices.notSent')} />
      {isUrgent && (
        <Notice
          tone="warning"
          message={
            daysLeft === 0
              ? t('deadlines.dueToday')
              : t('deadlines.dueSoon', { count: daysLeft })
          }
        />
      )}
    </>
  );
}
