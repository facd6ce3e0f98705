import type { ReactElement } from 'react';
import { gradesApi } from '../../api/generated/gradesApi';
import { useCachedQuery } from '../../hooks/useCachedQuery';
import { QueryContent } from '../feedback/QueryContent';
import { GradeList } from './GradeList';

export function GradesEditor(): ReactElement {
  const sheetQuery = useCachedQuery(gradesApi.endpoints.getGrades, undefined);
  const catalogueQuery = useCachedQuery(
    gradesApi.endpoints.listQualifications,
    undefined,
  );
  return (
    <QueryContent query={sheetQuery}>
      {sheet => (
        <QueryContent query={catalogueQuery}>
          {catalogue => <GradeList sheet={sheet} catalogue={catalogue} />}
        </QueryContent>
      )}
    </QueryContent>
  );
}
