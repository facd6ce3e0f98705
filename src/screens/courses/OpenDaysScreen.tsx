import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { choicesApi } from '../../api/generated/choicesApi';
import { openDaysApi } from '../../api/generated/openDaysApi';
import { Button } from '../../components/common/Button';
import { RowCard } from '../../components/common/RowCard';
import { Notice } from '../../components/feedback/Notice';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Screen } from '../../components/layout/Screen';
import { Section } from '../../components/layout/Section';
import { BookingCard } from '../../components/openDays/BookingCard';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';

export function OpenDaysScreen({
  navigation,
}: ScreenProps<'OpenDays'>): ReactElement {
  const { t } = useTranslation('courses');
  const query = useCachedQuery(openDaysApi.endpoints.listBookings, undefined);
  const choices =
    useCachedQuery(choicesApi.endpoints.getApplication, undefined).data
      ?.choices ?? [];
  const bookedCourseIds =
    query.data?.items.map(booking => booking.courseId) ?? [];
  const unbookedCourses = choices
    .map(choice => choice.course)
    .filter(
      course => !course.isWithdrawn && !bookedCourseIds.includes(course.id),
    );
  const searchAction = {
    label: t('search.title'),
    onPress: () => navigation.navigate('CourseSearch'),
  };

  return (
    <Screen
      title={t('openDays.title')}
      backdrop="university"
      footer={bookedCourseIds.length > 0 && <Button {...searchAction} />}
    >
      <QueryContent query={query}>
        {({ items: bookings }) => (
          <>
            {bookings.length === 0 ? (
              <StateMessage
                art="spiral_calendar"
                title={t('openDays.emptyTitle')}
                message={t('openDays.emptyMessage')}
                action={searchAction}
              />
            ) : (
              <Section title={t('openDays.upcoming')}>
                {bookings.map(booking => (
                  <BookingCard key={booking.id} booking={booking} showsCourse />
                ))}
                <Notice message={t('openDays.register')} />
              </Section>
            )}
            {unbookedCourses.length > 0 && (
              <Section title={t('openDays.fromChoices')}>
                {unbookedCourses.map(course => (
                  <RowCard
                    key={course.id}
                    art={course.art}
                    title={course.providerName}
                    subtitle={course.title}
                    onPress={() =>
                      navigation.navigate('CourseDetail', {
                        courseId: course.id,
                      })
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
