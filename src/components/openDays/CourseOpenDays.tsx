import ExternalLink from 'lucide-react-native/icons/external-link';
import Plus from 'lucide-react-native/icons/plus';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CourseDetail } from '../../api/generated/coursesApi';
import { openDaysApi } from '../../api/generated/openDaysApi';
import { useBookOpenDay } from '../../hooks/courses/useBookOpenDay';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useOpenLink } from '../../hooks/useOpenLink';
import { colors, spacing } from '../../theme/tokens';
import { formatDate } from '../../utils/format';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ThemedText } from '../common/ThemedText';
import { Notice } from '../feedback/Notice';
import { SectionFallback } from '../feedback/SectionFallback';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { BookingCard } from './BookingCard';
import { OpenDaySummary } from './OpenDaySummary';
import { OwnDateSheet } from './OwnDateSheet';

export function CourseOpenDays({
  course,
}: {
  course: CourseDetail;
}): ReactElement {
  const { t } = useTranslation('courses');
  const openLink = useOpenLink(t('detail.linkFailed'));
  const [isAddingDate, setIsAddingDate] = useState(false);
  const events = useCachedQuery(openDaysApi.endpoints.listOpenDays, {
    courseId: course.id,
  });
  const allBookings =
    useCachedQuery(openDaysApi.endpoints.listBookings, undefined).data?.items ??
    [];
  const bookings = allBookings.filter(
    booking => booking.courseId === course.id,
  );
  const bookedDays = bookings.map(booking => booking.day);
  const bookOpenDay = useBookOpenDay(course, bookings);
  const url = course.providerWebsite ?? course.url;

  return (
    <Section title={t('openDays.title')}>
      {bookings.map(booking => (
        <BookingCard key={booking.id} booking={booking} />
      ))}
      {!events.data && <SectionFallback query={events} />}
      {events.data?.items
        .filter(event => !bookedDays.includes(event.day))
        .map(event => (
          <Card key={event.day} style={styles.event}>
            <OpenDaySummary
              title={event.title}
              day={event.day}
              event={event}
              trailing={
                <Button
                  label={t('openDays.book')}
                  accessibilityLabel={t('openDays.bookDay', {
                    date: formatDate(event.day),
                  })}
                  variant="secondary"
                  isCompact
                  onPress={() => bookOpenDay(event.day, event)}
                />
              }
            />
          </Card>
        ))}
      {events.data?.totalCount === 0 && bookings.length === 0 && (
        <ThemedText color={colors.textMuted}>{t('openDays.none')}</ThemedText>
      )}
      <Row isWrapping>
        {url !== null && (
          <Button
            label={t('openDays.findDates')}
            icon={ExternalLink}
            variant="secondary"
            isCompact
            onPress={() => openLink(url)}
            style={styles.action}
          />
        )}
        <Button
          label={t('openDays.addDate')}
          icon={Plus}
          variant="secondary"
          isCompact
          onPress={() => setIsAddingDate(true)}
          style={styles.action}
        />
      </Row>
      <Notice message={t('openDays.register')} />
      <OwnDateSheet
        isOpen={isAddingDate}
        bookedDays={bookedDays}
        onBook={day =>
          bookOpenDay(
            day,
            events.data?.items.find(event => event.day === day),
          )
        }
        onClose={() => setIsAddingDate(false)}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  event: { padding: spacing.md },
  action: { flexGrow: 1 },
});
