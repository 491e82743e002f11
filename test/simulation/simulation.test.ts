import fc from 'fast-check';
import { test, vi } from 'vitest';
import { MINUTE_MS } from '../../src/domain/common/time';
import { backendForSuite } from '../support/serverSuite';
import { Coverage } from './coverage';
import { checkGuarantees } from './guarantees';
import { wasRefused } from './logbook';
import { GRAND_TOUR, scheduleArbitrary } from './schedule';
import { World } from './world';

const numRuns = Number(process.env.SIM_RUNS || 40);
const seed = Number(process.env.SIM_SEED || 1);

const FIRST_MOMENT = Date.UTC(2027, 0, 1);
/** More than a history slot, so that every reading is one that history must keep. */
const STEP_TAKES_MS = 6 * MINUTE_MS;

// The client reports what it did not expect, and being killed is such a thing.
const report = console.error;
vi.spyOn(console, 'error').mockImplementation(
  (error) => String(error).includes('killed') || report(error),
);

let time = FIRST_MOMENT;
const backend = await backendForSuite({ now: () => time });

test(
  `nothing is lost and nobody let in, under ${numRuns} schedules of seed ${seed}`,
  { timeout: 0 },
  async () => {
    const totals = { steps: 0, saved: 0, refused: 0 };
    const coverage = new Coverage();
    const property = fc.asyncProperty(scheduleArbitrary, async ({ daysOff, steps }) => {
      time = FIRST_MOMENT;
      const world = new World(backend, coverage, daysOff, () => (time += STEP_TAKES_MS));
      await world.play(steps);
      await world.settle();
      await checkGuarantees(world);
      if (steps.length % 4 === 0) {
        await world.deleteAccountOf(steps.length);
        await checkGuarantees(world);
      }

      const saved = [...world.logbook.writes, ...world.logbook.readings];
      totals.steps += steps.length;
      totals.saved += saved.length;
      totals.refused += saved.filter(wasRefused).length;
    });
    await fc.assert(property, { numRuns, seed, unbiased: true, examples: [[GRAND_TOUR]] });
    coverage.check();
    console.log(
      `${totals.steps} steps; ${totals.saved} writes shown as saved, ${totals.refused} of them visibly refused`,
    );
  },
);
