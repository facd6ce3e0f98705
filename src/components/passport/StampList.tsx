import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PassportStamp } from '../../api/generated/passportApi';
import type { SkillId } from '../../config/skills';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { spacing } from '../../theme/tokens';
import { Glim } from '../common/Glim';
import { SpeechBubble } from '../common/SpeechBubble';
import { Section } from '../layout/Section';
import { VirtualList } from '../layout/VirtualList';
import { PassportPages } from './PassportPages';
import { StampCard } from './StampCard';

export function StampList({
  stamps,
}: {
  stamps: PassportStamp[];
}): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const navigation = useNavigation();
  const [selectedSkill, setSelectedSkill] = useState<SkillId>();
  const listTitle = selectedSkill
    ? t(`common:skills.${selectedSkill}`)
    : t('passport.allStamps');
  useAnnouncement(selectedSkill && listTitle);

  return (
    <VirtualList
      data={stamps.filter(
        ({ skill }) => !selectedSkill || skill === selectedSkill,
      )}
      keyExtractor={stamp => stamp.id}
      renderItem={({ item }) => (
        <StampCard
          stamp={item}
          onEdit={() =>
            navigation.navigate('PassportEntry', { entryId: item.id })
          }
        />
      )}
      ListHeaderComponent={
        <View style={styles.header}>
          <PassportPages
            stamps={stamps}
            selectedSkill={selectedSkill}
            onSelect={setSelectedSkill}
          />
          {stamps.length > 0 && (
            <Section
              title={listTitle}
              note={t(
                selectedSkill ? 'passport.clearHint' : 'passport.filterHint',
              )}
            />
          )}
        </View>
      }
      ListEmptyComponent={
        <SpeechBubble
          portrait={<Glim pose="point" size={72} />}
          speakerName={t('passport.emptyTitle')}
          text={t('passport.emptyMessage')}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md, marginBottom: spacing.md },
});
