import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { passportApi } from '../../api/generated/passportApi';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Skeleton } from '../../components/feedback/Skeleton';
import { Screen } from '../../components/layout/Screen';
import { EntryEditor } from '../../components/passport/EntryEditor';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import type { ScreenProps } from '../../navigation/types';

export function PassportEntryScreen({
  route,
}: ScreenProps<'PassportEntry'>): ReactElement {
  const { t } = useTranslation('skills');
  const { entryId } = route.params;
  const query = useCachedQuery(passportApi.endpoints.getPassport, undefined);

  if (query.data) {
    return (
      <EntryEditor
        passport={query.data}
        stamp={query.data.items.find(({ id }) => id === entryId)}
      />
    );
  }
  return (
    <Screen
      title={t(entryId ? 'entry.editTitle' : 'entry.newTitle')}
      backdrop="skills"
    >
      <QueryContent
        query={query}
        skeleton={<Skeleton blockHeights={[116, 80, 160]} />}
      >
        {() => null}
      </QueryContent>
    </Screen>
  );
}
