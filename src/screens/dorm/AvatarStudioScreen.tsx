import {
  type NavigationAction,
  usePreventRemove,
} from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { shallowEqual } from 'react-redux';
import { avatarsApi } from '../../api/generated/avatarsApi';
import type { Avatar } from '../../api/generated/profileApi';
import { StudioEditor } from '../../components/avatars/StudioEditor';
import { Button } from '../../components/common/Button';
import { ConfirmDialog } from '../../components/feedback/ConfirmDialog';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { useProfile } from '../../hooks/useProfile';
import { useToast } from '../../hooks/useToast';
import { useWrite } from '../../hooks/useWrite';
import type { ScreenProps } from '../../navigation/types';
import { useAppDispatch } from '../../store/hooks';
import { profileUpdated } from '../../store/sessionSlice';
import { saveAvatarWrite } from '../../store/writes/dormWrites';

export function AvatarStudioScreen({
  navigation,
}: ScreenProps<'AvatarStudio'>): ReactElement {
  const { t } = useTranslation('dorm');
  const dispatch = useAppDispatch();
  const profile = useProfile();
  const showToast = useToast();
  const query = useCachedQuery(avatarsApi.endpoints.getAvatarStudio, undefined);
  const queueAvatar = useWrite(saveAvatarWrite);
  const [editedAvatar, setEditedAvatar] = useState<Avatar>();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();
  const savedAvatar = query.data?.avatar ?? profile.avatar;
  const avatar = editedAvatar ?? savedAvatar;
  const hasChanges = !shallowEqual(avatar, savedAvatar);

  usePreventRemove(hasChanges, ({ data }) => setBlockedAction(data.action));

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
      {blockedAction && (
        <ConfirmDialog
          isOpen
          title={t('avatar.leaveTitle')}
          message={t('avatar.leaveMessage')}
          confirmLabel={t('avatar.leave')}
          cancelLabel={t('avatar.stay')}
          onConfirm={() => navigation.dispatch(blockedAction)}
          onCancel={() => setBlockedAction(undefined)}
        />
      )}
    </Screen>
  );
}
