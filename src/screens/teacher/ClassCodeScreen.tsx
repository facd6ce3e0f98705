import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  classesApi,
  useReplaceClassCodeMutation,
} from '../../api/generated/classesApi';
import { Button } from '../../components/common/Button';
import { Glim } from '../../components/common/Glim';
import { ThemedText } from '../../components/common/ThemedText';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { FactList } from '../../components/safety/FactList';
import { CodeTiles } from '../../components/teacher/CodeTiles';
import { RequestDialog } from '../../components/teacher/RequestDialog';
import { useContentLayout } from '../../hooks/useContentLayout';
import { useLiveQuery } from '../../hooks/useLiveQuery';
import { useProfile } from '../../hooks/useProfile';
import type { ScreenProps } from '../../navigation/types';
import { spacing } from '../../theme/tokens';

const INSTRUCTIONS = [
  { key: 'newPlayer', art: 'sparkles' },
  { key: 'existingPlayer', art: 'backpack' },
  { key: 'signIn', art: 'key' },
] as const;

export function ClassCodeScreen({
  route,
}: ScreenProps<'ClassCode'>): ReactElement {
  const { t } = useTranslation('teacher');
  const { classId } = route.params;
  const schoolCode = useProfile().school?.code;
  const { contentWidth } = useContentLayout();
  const query = useLiveQuery(classesApi.endpoints.getClass, { classId });
  const [replaceCode] = useReplaceClassCodeMutation();
  const [isReplacing, setIsReplacing] = useState(false);

  return (
    <Screen
      title={t('code.title')}
      backdrop="sky"
      footer={
        query.data && (
          <Button
            label={t('code.replace')}
            icon={RefreshCw}
            variant="secondary"
            onPress={() => setIsReplacing(true)}
          />
        )
      }
    >
      <QueryContent query={query} offlineMessage={t('offline')}>
        {({ name, code }) => (
          <>
            <View style={styles.hero}>
              <Glim pose="point" size={88} />
              <ThemedText variant="title" align="center">
                {t('code.join', { name })}
              </ThemedText>
              <CodeTiles code={code} width={contentWidth} />
            </View>
            <FactList
              facts={INSTRUCTIONS.map(({ key, art }) => ({
                art,
                title: t(`code.${key}.title`),
                text: t(`code.${key}.text`, { schoolCode }),
              }))}
            />
          </>
        )}
      </QueryContent>
      <RequestDialog
        isOpen={isReplacing}
        title={t('code.replaceTitle')}
        message={t('code.replaceMessage')}
        confirmLabel={t('code.replaceConfirm')}
        sendRequest={() => replaceCode({ classId })}
        onClose={() => setIsReplacing(false)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  hero: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.md,
    paddingBottom: spacing.md,
  },
});
