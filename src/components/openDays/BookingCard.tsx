import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import Check from 'lucide-react-native/icons/check';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { OpenDayBooking } from '../../api/generated/openDaysApi';
import { useShareBooking } from '../../hooks/courses/useShareBooking';
import { useOpenLink } from '../../hooks/useOpenLink';
import { useWrite } from '../../hooks/useWrite';
import { cancelBookingWrite } from '../../store/writes/coursesWrites';
import { colors, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Footnote } from '../common/Footnote';
import { IconButton } from '../common/IconButton';
import { Tag } from '../common/Tag';
import { ConfirmDialog } from '../feedback/ConfirmDialog';
import { Row } from '../layout/Row';
import { OpenDaySummary } from './OpenDaySummary';

interface BookingCardProps {
  booking: OpenDayBooking;
  /** Names the university and course, for a list that is not about one course. */
  showsCourse?: boolean;
}

export function BookingCard({
  booking,
  showsCourse = false,
}: BookingCardProps): ReactElement {
  const { t } = useTranslation('courses');
  const openLink = useOpenLink(t('detail.linkFailed'));
  const shareBooking = useShareBooking();
  const cancelBooking = useWrite(cancelBookingWrite);
  const [isConfirming, setIsConfirming] = useState(false);
  const { event, registrationUrl } = booking;
  const isSynced = booking.calendarEntry !== '';

  return (
    <Card style={styles.card}>
      <OpenDaySummary
        title={
          showsCourse
            ? booking.providerName
            : (event?.title ?? t('openDays.ownDate'))
        }
        day={booking.day}
        event={event}
        trailing={
          <IconButton
            icon={Trash2}
            label={t('openDays.cancel')}
            onPress={() => setIsConfirming(true)}
          />
        }
      />
      <Row isWrapping>
        <Tag label={t('openDays.booked')} icon={Check} color={colors.success} />
        {showsCourse && <Tag label={booking.courseTitle} />}
      </Row>
      {!isSynced && <Footnote>{t('openDays.waiting')}</Footnote>}
      <Row isWrapping>
        {isSynced && (
          <Button
            label={t('openDays.calendar')}
            accessibilityLabel={t('openDays.addToCalendar')}
            icon={CalendarPlus}
            variant="secondary"
            isCompact
            onPress={() => shareBooking(booking)}
            style={styles.action}
          />
        )}
        {registrationUrl !== null && (
          <Button
            label={t('openDays.registerLink')}
            icon={ExternalLink}
            variant="secondary"
            isCompact
            onPress={() => openLink(registrationUrl)}
            style={styles.action}
          />
        )}
      </Row>
      <ConfirmDialog
        isOpen={isConfirming}
        title={t('openDays.cancelTitle')}
        message={t('openDays.cancelMessage')}
        confirmLabel={t('openDays.cancel')}
        cancelLabel={t('openDays.keep')}
        isDestructive
        onConfirm={() => {
          setIsConfirming(false);
          cancelBooking({ bookingId: booking.id });
        }}
        onCancel={() => setIsConfirming(false)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.md, padding: spacing.md },
  action: { flexGrow: 1 },
});
