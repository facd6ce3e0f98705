import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import type { MemberSchool } from '../../api/generated/membershipApi';
import type { Landmark } from '../../config/districts';
import { spacing } from '../../theme/tokens';
import { Floating } from '../common/Floating';
import { StepTrail, type TrailStep } from '../common/StepTrail';
import { ThemedText } from '../common/ThemedText';
import { Island } from '../world/Island';

const ISLAND_HEIGHT_FRACTION = 0.27;

const SCHOOL_LANDMARKS: Landmark[] = [
  { art: 'deciduous_tree', x: 40, y: 38, size: 54 },
  { art: 'school', x: 112, y: 42, size: 100 },
  { art: 'bus', x: 176, y: 54, size: 46 },
  { art: 'backpack', x: 66, y: 56, size: 24 },
];

/** The school's island, above the student's progress from a code to a confirmed place in a class. */
export function SchoolJourney({
  school,
}: {
  school: MemberSchool | null;
}): ReactElement {
  const { t } = useTranslation('membership');
  const islandWidth = useWindowDimensions().height * ISLAND_HEIGHT_FRACTION;
  const pendingStatus = school ? 'current' : 'later';

  const steps: TrailStep[] = [
    {
      art: 'identification_card',
      status: school ? 'done' : 'current',
      title: t(school ? 'steps.joined' : 'steps.join'),
      detail: t('steps.joinDetail'),
    },
    school?.className
      ? {
          art: 'books',
          status: 'done',
          title: t('class', school),
          detail: t('steps.classDetail'),
        }
      : {
          art: 'books',
          status: pendingStatus,
          title: t('steps.findClass'),
          detail: t('steps.findClassDetail'),
        },
    school?.isConfirmed
      ? {
          art: 'speech_balloon',
          status: 'done',
          title: t('steps.confirmed'),
          detail: t('steps.confirmedDetail'),
        }
      : {
          art: 'speech_balloon',
          status: pendingStatus,
          title: t(school ? 'steps.waiting' : 'steps.confirm'),
          detail: t('steps.confirmDetail'),
        },
  ];

  return (
    <>
      <Floating style={styles.island}>
        <Island
          districtId="university"
          width={islandWidth}
          landmarks={SCHOOL_LANDMARKS}
        />
      </Floating>
      <ThemedText role="heading" variant="heading" align="center">
        {school?.name ?? t('invitation')}
      </ThemedText>
      <StepTrail steps={steps} />
    </>
  );
}

const styles = StyleSheet.create({
  island: { alignItems: 'center', marginTop: spacing.sm },
});
