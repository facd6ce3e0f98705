import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { chatApi, type ChatOverview } from '../../api/generated/chatApi';
import { HelpLinesButton } from '../../components/chat/HelpLinesButton';
import { OpenRoom } from '../../components/chat/OpenRoom';
import { Art } from '../../components/common/Art';
import { ThemedText } from '../../components/common/ThemedText';
import { QueryContent } from '../../components/feedback/QueryContent';
import { StateMessage } from '../../components/feedback/StateMessage';
import { Row } from '../../components/layout/Row';
import { Screen } from '../../components/layout/Screen';
import { useRoomAppearance } from '../../hooks/chat/useRoomAppearance';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import type { ScreenProps } from '../../navigation/types';

export function ChatRoomScreen({
  navigation,
  route,
}: ScreenProps<'ChatRoom'>): ReactElement {
  const { t } = useTranslation('chat');
  const { roomId } = route.params;
  const { title, description, art, gradient } = useRoomAppearance(roomId);
  const { isNarrow } = useContentLayout();
  const query = useLiveQuery(chatApi.endpoints.getChatOverview, undefined);

  function renderRoom(overview: ChatOverview): ReactElement {
    const room = overview.rooms.find(({ id }) => id === roomId);
    if (room?.status === 'open') {
      return (
        <OpenRoom
          room={room}
          overview={overview}
          refetchOverview={query.refetch}
        />
      );
    }
    return (
      <StateMessage
        art="locked"
        title={t('closed.title')}
        message={t(`closed.${room?.status ?? 'not_member'}`)}
        action={{ label: t('closed.action'), onPress: navigation.goBack }}
      />
    );
  }

  const heading = (
    <Row>
      {!isNarrow && <Art name={art} size={36} />}
      <View style={styles.title}>
        <ThemedText
          role="heading"
          variant="subheading"
          maxFontSizeMultiplier={1.2}
        >
          {title}
        </ThemedText>
        <ThemedText variant="caption" maxFontSizeMultiplier={1.2}>
          {description}
        </ThemedText>
      </View>
    </Row>
  );

  return (
    <Screen
      headerCenter={heading}
      headerRight={<HelpLinesButton />}
      backdrop={gradient}
      isScrollable={false}
    >
      <QueryContent query={query} offlineMessage={t('offline')}>
        {renderRoom}
      </QueryContent>
    </Screen>
  );
}

const styles = StyleSheet.create({
  title: { flex: 1 },
});
