import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { avatarsApi } from '../../api/generated/avatarsApi';
import type { Avatar } from '../../api/generated/profileApi';
import { StudioEditor } from '../../components/avatars/StudioEditor';
import { Button } from '../../components/common/Button';
import { LeaveGuard } from '../../components/feedback/LeaveGuard';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { useWrite } from '../../hooks/useWrite';
import { useAppDispatch } from '../../store/hooks';
import { profileUpdated } from '../../store/sessionSlice';
import { saveAvatarWrite } from '../../store/writes/dormWrites';

export function AvatarStudioScreen(): ReactElement {
  const { t } = useTranslation('dorm');
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const showToast = useToast();
  const query = useCachedQuery(avatarsApi.endpoints.getAvatarStudio, undefined);
  const queueAvatar = useWrite(saveAvatarWrite);
  const [editedAvatar, setEditedAvatar] = useState<Avatar>();
  const savedAvatar = query.data?.avatar ?? profile.avatar;
  const avatar = editedAvatar ?? savedAvatar;
  const hasChanges = !shallowEqual(avatar, savedAvatar);

  function saveAvatar(): void {
    queueAvatar({ body: avatar });
    dispatch(profileUpdated({ ...profile, avatar }));
    showToast('success', t('avatar.saved'));
  }

  return (
    <Screen
      title={t('avatar.title')}
      backdrop="sky"
      isScrollable={false}
      footer={
        query.data && (
          <Button
            label={t('avatar.save')}
            isDisabled={!hasChanges}
            onPress={saveAvatar}
          />
        )
      }
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[180, 44, 200]} />}
      >
        {({ options }) => (
          <StudioEditor
            avatar={avatar}
            studioOptions={options}
            onChange={setEditedAvatar}
          />
        )}
      </QueryContent>
      <LeaveGuard
        isEnabled={hasChanges}
        isDestructive={false}
        title={t('avatar.leaveTitle')}
        message={t('avatar.leaveMessage')}
        stayLabel={t('avatar.stay')}
      />
    </Screen>
  );
}
