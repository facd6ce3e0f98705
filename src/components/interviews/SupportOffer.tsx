import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../feedback/Notice';
import { HelpLines } from '../safety/HelpLines';

/** Says that an answer was passed to a moderator, and lists the help lines. */
export function SupportOffer(): ReactElement {
  const { t } = useTranslation('interviews');
  return (
    <>
      <Notice
        tone="warning"
        title={t('feedback.supportTitle')}
        message={t('feedback.supportMessage')}
      />
      <HelpLines />
    </>
  );
}
