import Lock from 'lucide-react-native/icons/lock';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { StudioOption } from '../../api/generated/avatarsApi';
import type { Avatar } from '../../api/generated/profileApi';
import { colors, sizes } from '../../theme/tokens';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { RowCard } from '../common/RowCard';
import { Section } from '../layout/Section';
import { AvatarOptionRow } from '../onboarding/AvatarOptionRow';
import { RequirementProgress } from '../trophies/RequirementProgress';
import { applyOption, getOptionGroup, type OptionGroup } from './studioTabs';

const OPTIONAL_GROUPS: OptionGroup[] = ['accessories', 'facialHair'];

interface StudioOptionGroupProps {
  group: OptionGroup;
  options: StudioOption[];
  avatar: Avatar;
  onChange: (avatar: Avatar) => void;
  onPreview: (lockedOption: StudioOption) => void;
}

/** The unlocked options of `group`, then the locked ones with their requirements. */
export function StudioOptionGroup({
  group,
  options,
  avatar,
  onChange,
  onPreview,
}: StudioOptionGroupProps): ReactElement {
  const { t } = useTranslation('dorm');
  const members = options.filter(option => getOptionGroup(option) === group);
  const emptyOptions = OPTIONAL_GROUPS.includes(group)
    ? [{ value: null, name: t('avatar.none') }]
    : [];

  return (
    <Section title={t(`avatar.groups.${group}`)}>
      <AvatarOptionRow
        avatar={avatar}
        category={group === 'headwear' ? 'top' : group}
        options={[
          ...emptyOptions,
          ...members.filter(option => !option.requirement),
        ]}
        onChange={onChange}
      />
      {members.map(
        option =>
          option.requirement && (
            <RowCard
              key={option.value}
              leading={
                <PlayerAvatar
                  avatar={applyOption(avatar, option)}
                  size={sizes.control}
                />
              }
              trailing={
                <Lock
                  aria-label={t('locked')}
                  color={colors.lilac}
                  size={sizes.icon}
                />
              }
              title={option.name}
              subtitle={option.requirement.description}
              onPress={() => onPreview(option)}
            >
              <RequirementProgress requirement={option.requirement} />
            </RowCard>
          ),
      )}
    </Section>
  );
}
