import type { CalendarDate } from '../../src/domain/dates/calendarDate';
import type { HouseholdTables } from '../../src/domain/household/household';
import { buildHousehold } from './buildHousehold';
import { EXTREME_BLUEPRINT } from './extremeBlueprint';
import { LARGE_BLUEPRINT, TYPICAL_BLUEPRINT } from './familyBlueprints';
import { generateIrregularBlueprint } from './irregularBlueprint';
import { SeededRandom } from './SeededRandom';

const SEED = 20_270_111;

export const SAMPLE_NAMES = [
  'typical',
  'large',
  'irregular',
  'extreme',
] as const;

export type SampleName = (typeof SAMPLE_NAMES)[number];

const FIXED_BLUEPRINTS = {
  typical: TYPICAL_BLUEPRINT,
  large: LARGE_BLUEPRINT,
  extreme: EXTREME_BLUEPRINT,
};

/** The same `name` and `today` always give the same rows. */
export function generateSample(
  name: SampleName,
  today: CalendarDate,
): HouseholdTables {
  const random = new SeededRandom(SEED);
  const blueprint =
    name === 'irregular'
      ? generateIrregularBlueprint(today, random)
      : FIXED_BLUEPRINTS[name];
  return buildHousehold(blueprint, today, random);
}
