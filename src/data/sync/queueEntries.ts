import { parseWrite } from '../../protocol/settleWrites';
import type { Change, Write } from '../../protocol/write';
import type { QueuedWrite } from '../storage/queuedWrite';
import type { PhoneTime } from './phoneClock';
import { applyToView, deadlineNamedBy, type QueuedView } from './queuedView';
import { lastQueuedTimes, timesOfChange } from './writeTime';

interface Queueing {
  /** What waits already for the same vehicles, and for the profile. */
  unsent: readonly Write[];
  clock: PhoneTime;
  newId(): string;
}

/** Turns changes into the queue's entries, and applies each to the view. Throws a Refusal. */
export function entriesFor(
  changes: readonly Change[],
  view: QueuedView,
  { unsent, clock, newId }: Queueing,
): QueuedWrite[] {
  const queuedTimes = lastQueuedTimes(unsent);
  return changes.map((change) => {
    const times = timesOfChange(change, view, queuedTimes, clock);
    const write = parseWrite({ ...change, ...times, id: newId() }, clock.now);
    const nameNow = (): string | undefined => view.vehicles.get(write.vehicleId ?? '')?.name;
    const nameBefore = nameNow();
    const deadlineTitle = deadlineNamedBy(write, view)?.title;
    applyToView(view, write, clock);
    return { write, vehicleName: nameBefore ?? nameNow() ?? '', deadlineTitle };
  });
}
