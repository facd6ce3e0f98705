import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Avatar } from '../../api/generated/profileApi';
import { colors, radii, spacing } from '../../theme/tokens';
import { PlayerAvatar } from '../common/PlayerAvatar';
import { SelectionMark } from '../common/SelectionMark';
import { SpringPressable } from '../common/SpringPressable';
import { Tag } from '../common/Tag';
import { Row } from '../layout/Row';

interface AvatarOptionRowProps {
  avatar: Avatar;
  category: keyof Avatar;
  options: { value: string | null; name: string; isNew?: boolean }[];
  onChange: (avatar: Avatar) => void;
}

/** Offers each value of `category` as a colour swatch or as a preview of `avatar`. */
export function AvatarOptionRow({
  avatar,
  category,
  options,
  onChange,
}: AvatarOptionRowProps): ReactElement {
  const { t } = useTranslation('dorm');
  return (
    <Row isWrapping style={styles.options}>
      {options.map(({ value, name, isNew }) => {
        const candidate = { ...avatar, [category]: value };
        const isSelected = avatar[category] === value;
        return (
          <SpringPressable
            key={name}
            role="radio"
            aria-label={isNew ? `${name}, ${t('avatar.new')}` : name}
            aria-checked={isSelected}
            onPress={() => onChange(candidate)}
            style={[styles.option, isSelected && styles.selectedOption]}
          >
            {category.endsWith('Color') ? (
              <View style={[styles.swatch, { backgroundColor: `#${value}` }]} />
            ) : (
              <PlayerAvatar avatar={candidate} size={64} />
            )}
            {isNew && (
              <Tag
                isSolid
                label={t('avatar.new')}
                color={colors.pink}
                style={styles.newTag}
              />
            )}
            {isSelected && <SelectionMark style={styles.mark} />}
          </SpringPressable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  options: { justifyContent: 'center' },
  option: {
    padding: 3,
    borderRadius: radii.pill,
    borderWidth: 3,
    borderColor: colors.transparent,
  },
  selectedOption: { borderColor: colors.primary },
  swatch: {
    width: 64,
    height: 64,
    borderRadius: radii.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  newTag: { position: 'absolute', top: -spacing.sm, left: 0 },
  mark: { right: -spacing.xs, bottom: -spacing.xs },
});
