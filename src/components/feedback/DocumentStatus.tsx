import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import Smartphone from 'lucide-react-native/icons/smartphone';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { DocumentSaveStatus } from '../../hooks/useDocument';
import { colors } from '../../theme/tokens';
import { Tag } from '../common/Tag';

const APPEARANCES = {
  saved: { icon: CloudCheck, color: colors.success },
  saving: { icon: CloudUpload, color: colors.lilac },
  savedOnDevice: { icon: Smartphone, color: colors.warning },
  notSaved: { icon: CircleAlert, color: colors.error },
};

export function DocumentStatus({
  status,
}: {
  status: DocumentSaveStatus;
}): ReactElement {
  const { t } = useTranslation();
  return <Tag label={t(`documents.${status}`)} {...APPEARANCES[status]} />;
}
