import { useNavigation } from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type {
  ChoiceStatus,
  CourseChoice,
  OfferReply,
} from '../../api/generated/choicesApi';
import { useWrite } from '../../hooks/useWrite';
import {
  removeChoiceWrite,
  updateChoiceWrite,
} from '../../store/writes/coursesWrites';
import { formatCourseName, formatLength } from '../../utils/courses/courseText';
import { Button } from '../common/Button';
import { Chip } from '../common/Chip';
import { OptionCard } from '../common/OptionCard';
import { RowCard } from '../common/RowCard';
import { Row } from '../layout/Row';
import { Section } from '../layout/Section';
import { Sheet } from '../layout/Sheet';

const STATUSES: readonly ChoiceStatus[] = [
  'considering',
  'applied',
  'offer',
  'unconditional',
  'declined',
  'rejected',
];
const REPLIES: readonly OfferReply[] = ['firm', 'insurance'];

interface ChoiceSheetProps {
  choice: CourseChoice;
  choices: readonly CourseChoice[];
  onClose: () => void;
}

function isOffer(status: ChoiceStatus): boolean {
  return status === 'offer' || status === 'unconditional';
}

export function ChoiceSheet({
  choice,
  choices,
  onClose,
}: ChoiceSheetProps): ReactElement {
  const { t } = useTranslation('courses');
  const navigation = useNavigation();
  const updateChoice = useWrite(updateChoiceWrite);
  const removeChoice = useWrite(removeChoiceWrite);
  const courseId = choice.course.id;

  function saveDecision(status: ChoiceStatus, reply: OfferReply | null): void {
    updateChoice({
      courseId,
      body: { status, reply: isOffer(status) ? reply : null },
    });
  }

  function openCourse(): void {
    onClose();
    navigation.navigate('CourseDetail', { courseId });
  }

  function removeCourse(): void {
    onClose();
    removeChoice({ courseId });
  }

  return (
    <Sheet
      title={t('choices.slot', { slot: choice.slot })}
      isOpen
      onClose={onClose}
      footer={
        <Button label={t('actions.done', { ns: 'common' })} onPress={onClose} />
      }
    >
      <RowCard
        art={choice.course.art}
        title={formatCourseName(choice.course)}
        subtitle={`${choice.course.providerName} · ${formatLength(t, choice.course)}`}
        onPress={openCourse}
      />
      <Section
        title={t('choices.statusTitle')}
        note={t(`choices.statusHint.${choice.status}`)}
      >
        <Row isWrapping role="radiogroup" aria-label={t('choices.statusTitle')}>
          {STATUSES.map(status => (
            <Chip
              key={status}
              role="radio"
              label={t(`choices.status.${status}`)}
              isSelected={status === choice.status}
              onPress={() => saveDecision(status, choice.reply)}
            />
          ))}
        </Row>
      </Section>
      {isOffer(choice.status) && (
        <Section title={t('choices.replyTitle')}>
          {REPLIES.map(reply => {
            const holder = choices.find(
              other => other !== choice && other.reply === reply,
            );
            return (
              <OptionCard
                key={reply}
                label={t(`choices.reply.${reply}`)}
                description={
                  holder
                    ? t('choices.replyTaken', {
                        provider: holder.course.providerName,
                      })
                    : t(`choices.replyHint.${reply}`)
                }
                isSelected={reply === choice.reply}
                isDisabled={holder !== undefined}
                onPress={() => saveDecision(choice.status, reply)}
              />
            );
          })}
          <OptionCard
            label={t('choices.reply.none')}
            isSelected={choice.reply === null}
            onPress={() => saveDecision(choice.status, null)}
          />
        </Section>
      )}
      <Button
        label={t('choices.remove')}
        icon={Trash2}
        variant="link"
        onPress={removeCourse}
      />
    </Sheet>
  );
}
