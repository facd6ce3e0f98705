import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { GlimPrompt } from '../../components/common/GlimPrompt';
import { Screen } from '../../components/layout/Screen';
import { FactList } from '../../components/safety/FactList';
import { HelpLines } from '../../components/safety/HelpLines';

export function HelpLinesScreen(): ReactElement {
  const { t } = useTranslation('settings');
  return (
    <Screen title={t('helpLines.title')} backdrop="sky">
      <GlimPrompt pose="hello" text={t('helpLines.message')} />
      <HelpLines />
      <FactList
        facts={[
          {
            art: 'woman_teacher_medium_dark_skin_tone',
            title: t('helpLines.adultTitle'),
            text: t('helpLines.adultText'),
          },
        ]}
      />
    </Screen>
  );
}
