import { gradesApi } from '../../api/generated/gradesApi';
import { patchQuery } from '../writeQueue/queryPatch';
import {
  defineWrite,
  type WriteDefinition,
} from '../writeQueue/writeDefinition';

export const saveGradesWrite = defineWrite(gradesApi.endpoints.saveGrades, {
  getPatches: ({ body }, result) => [
    patchQuery(gradesApi.endpoints.getGrades, undefined, sheet => {
      const unscoredGrades = body.grades.map(
        ({ subject, qualificationId = null, grade = null }) => ({
          subject,
          qualificationId,
          grade,
          qualificationName: null,
          points: null,
          isReplaced: false,
        }),
      );
      sheet.grades = result?.grades ?? unscoredGrades;
      sheet.tariffPoints = result ? result.tariffPoints : sheet.tariffPoints;
    }),
  ],
  invalidatedTags: ['courses'],
});

export const gradesWrites: WriteDefinition[] = [saveGradesWrite];
