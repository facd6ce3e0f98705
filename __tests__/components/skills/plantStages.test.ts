import { PLANT_STAGES } from '../../../src/components/skills/plantStages';

test('each of the ten stages differs by more than its size', () => {
  const shapes = PLANT_STAGES.map(({ leafPairCount, heads, hasHalo }) =>
    JSON.stringify([leafPairCount, heads, hasHalo]),
  );

  expect(new Set(shapes).size).toBe(10);
});
