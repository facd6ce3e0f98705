import Pencil from 'lucide-react-native/icons/pencil';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { CvContent } from '../../api/generated/cvApi';
import { colors, fonts, sizes, spacing } from '../../theme/tokens';
import { Button } from '../common/Button';
import { SpringPressable } from '../common/SpringPressable';
import { ThemedText } from '../common/ThemedText';
import { FormTextField } from '../forms/FormTextField';
import { Sheet } from '../layout/Sheet';

type CvDetails = Pick<CvContent, 'fullName' | 'contact'>;

interface CvPageHeaderProps {
  details: CvDetails;
  maxLength: number;
  onChange: (details: CvDetails) => void;
}

/** The name and contact details. However their sheet is closed, it saves them. */
export function CvPageHeader({
  details: { fullName, contact },
  maxLength,
  onChange,
}: CvPageHeaderProps): ReactElement {
  const { t } = useTranslation(['cv', 'common']);
  const [isEditing, setIsEditing] = useState(false);
  const { control, getValues, reset } = useForm<CvDetails>();

  function openSheet(): void {
    reset({ fullName, contact });
    setIsEditing(true);
  }

  function closeSheet(): void {
    const values = getValues();
    if (values.fullName !== fullName || values.contact !== contact) {
      onChange(values);
    }
    setIsEditing(false);
  }

  return (
    <>
      <SpringPressable
        aria-label={t('details.edit')}
        onPress={openSheet}
        style={styles.header}
      >
        <View style={styles.text}>
          <ThemedText
            variant="heading"
            color={colors.textOnAccent}
            style={styles.name}
          >
            {fullName || t('details.name')}
          </ThemedText>
          <ThemedText variant="caption" color={colors.textMutedOnPaper}>
            {contact || t('details.contact')}
          </ThemedText>
        </View>
        <Pencil color={colors.textMutedOnPaper} size={sizes.icon} />
      </SpringPressable>
      <Sheet
        title={t('details.title')}
        isOpen={isEditing}
        onClose={closeSheet}
        footer={
          <Button label={t('common:actions.done')} onPress={closeSheet} />
        }
      >
        <FormTextField
          control={control}
          name="fullName"
          label={t('details.name')}
          autoComplete="name"
          autoCapitalize="words"
          maxLength={maxLength}
        />
        <FormTextField
          control={control}
          name="contact"
          label={t('details.contact')}
          hint={t('details.contactHint')}
          autoCapitalize="none"
          maxLength={maxLength}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.sm,
    paddingBottom: spacing.sm,
    borderBottomWidth: 2,
    borderBottomColor: colors.textOnAccent,
  },
  text: { flex: 1 },
  name: { fontFamily: fonts.strong },
});
