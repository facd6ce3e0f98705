import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { PassportStamp } from '../../api/generated/passportApi';
import { SKILL_APPEARANCE, SKILL_IDS, type SkillId } from '../../config/skills';
import { spacing } from '../../theme/tokens';
import { Chip } from '../common/Chip';
import { StateMessage } from '../feedback/StateMessage';
import { ScrollRow } from '../layout/ScrollRow';
import { VirtualList } from '../layout/VirtualList';
import { PassportCover } from './PassportCover';
import { StampCard } from './StampCard';

export function StampList({
  stamps,
}: {
  stamps: PassportStamp[];
}): ReactElement {
  const { t } = useTranslation(['skills', 'common']);
  const navigation = useNavigation();
  const [selectedSkill, setSelectedSkill] = useState<SkillId>();
  const filterStamps = (skill?: SkillId): PassportStamp[] =>
    stamps.filter(stamp => !skill || stamp.skill === skill);

  return (
    <>
      {stamps.length > 0 && (
        <ScrollRow>
          <Chip
            role="radio"
            label={t('passport.allSkills')}
            isSelected={!selectedSkill}
            onPress={() => setSelectedSkill(undefined)}
          />
          {SKILL_IDS.map(skill => (
            <Chip
              key={skill}
              role="radio"
              art={SKILL_APPEARANCE[skill].art}
              label={`${t(`common:skills.${skill}`)} ${filterStamps(skill).length}`}
              isSelected={skill === selectedSkill}
              onPress={() => setSelectedSkill(skill)}
            />
          ))}
        </ScrollRow>
      )}
      <VirtualList
        data={filterStamps(selectedSkill)}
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
          <View style={styles.cover}>
            <PassportCover stampCount={stamps.length} />
          </View>
        }
        ListEmptyComponent={
          <StateMessage
            art={
              selectedSkill ? SKILL_APPEARANCE[selectedSkill].art : 'blue_book'
            }
            title={t('passport.emptyTitle')}
            message={t('passport.emptyMessage')}
          />
        }
      />
    </>
  );
}

const styles = StyleSheet.create({
  cover: { marginBottom: spacing.md },
});
