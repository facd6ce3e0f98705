import type { WriteDefinition } from '../writeQueue/writeDefinition';
import { apprenticeshipsWrites } from './apprenticeshipsWrites';
import { arcadeWrites } from './arcadeWrites';
import { businessWrites } from './businessWrites';
import { careersWrites } from './careersWrites';
import { coursesWrites } from './coursesWrites';
import { cvWrites } from './cvWrites';
import { dormWrites } from './dormWrites';
import { gradesWrites } from './gradesWrites';
import { interviewsWrites } from './interviewsWrites';
import { lifeDesignWrites } from './lifeDesignWrites';
import { matchingWrites } from './matchingWrites';
import { pinsWrites } from './pinsWrites';
import { questsWrites } from './questsWrites';
import { settingsWrites } from './settingsWrites';
import { skillsWrites } from './skillsWrites';
import { statementWrites } from './statementWrites';
import { tasksWrites } from './tasksWrites';

const definitionsByEndpointName = new Map(
  [
    ...apprenticeshipsWrites,
    ...arcadeWrites,
    ...businessWrites,
    ...careersWrites,
    ...coursesWrites,
    ...cvWrites,
    ...dormWrites,
    ...gradesWrites,
    ...interviewsWrites,
    ...lifeDesignWrites,
    ...matchingWrites,
    ...pinsWrites,
    ...questsWrites,
    ...settingsWrites,
    ...skillsWrites,
    ...statementWrites,
    ...tasksWrites,
  ].map(definition => [definition.endpointName, definition]),
);

/** A stored write names only its endpoint, so every definition is registered before the queue is read. */
export function getWriteDefinition(endpointName: string): WriteDefinition {
  const definition = definitionsByEndpointName.get(endpointName);
  if (!definition) {
    throw new Error(`No write is registered for endpointName ${endpointName}`);
  }
  return definition;
}
