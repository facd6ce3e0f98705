import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import type { StudioOption } from '../../api/generated/avatarsApi';
import type { Avatar } from '../../api/generated/profileApi';
import { useNewOptions } from '../../hooks/avatars/useNewOptions';
import { useFeedback } from '../../hooks/useFeedback';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { ScrollRow } from '../layout/ScrollRow';
import { StudioOptionGroup } from './StudioOptionGroup';
import { StudioPreview } from './StudioPreview';
import {
  isInTab,
  STUDIO_TAB_NAMES,
  STUDIO_TABS,
  type StudioTab,
} from './studioTabs';

interface StudioEditorProps {
  avatar: Avatar;
  studioOptions: StudioOption[];
  onChange: (avatar: Avatar) => void;
}

/** The live preview, which stays in view, above the tabs of options. */
export function StudioEditor({
  avatar,
  studioOptions,
  onChange,
}: StudioEditorProps): ReactElement {
  const { t } = useTranslation('dorm');
  const playFeedback = useFeedback();
  const options = useNewOptions(studioOptions);
  const [tab, setTab] = useState<StudioTab>('hair');
  const [lockedOption, setLockedOption] = useState<StudioOption>();

  function changeAvatar(nextAvatar: Avatar): void {
    playFeedback('tap');
    setLockedOption(undefined);
    onChange(nextAvatar);
  }

  function selectTab(nextTab: StudioTab): void {
    setLockedOption(undefined);
    setTab(nextTab);
  }

  return (
    <>
      <StudioPreview avatar={avatar} lockedOption={lockedOption} />
      <ScrollRow>
        {STUDIO_TAB_NAMES.map(name => (
          <Chip
            key={name}
            role="radio"
            label={t(`avatar.tabs.${name}`)}
            art={
              options.some(option => option.isNew && isInTab(option, name))
                ? 'sparkles'
                : undefined
            }
            isSelected={name === tab}
            onPress={() => selectTab(name)}
          />
        ))}
      </ScrollRow>
      <ScrollView key={tab} contentContainerStyle={styles.groups}>
        {STUDIO_TABS[tab].map(group => (
          <StudioOptionGroup
            key={group}
            group={group}
            options={options}
            avatar={avatar}
            onChange={changeAvatar}
            onPreview={setLockedOption}
          />
        ))}
      </ScrollView>
    </>
  );
}

const styles = StyleSheet.create({
  groups: { gap: spacing.md, paddingBottom: spacing.md },
});
