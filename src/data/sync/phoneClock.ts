import { CLOCK_TOLERANCE_MS } from '../../domain/common/time';
import type { ClockView } from '../../protocol/clock';
import type { ClientServices } from '../../services/services';

interface LastSync {
  skewMs: number;
  /** By the server's clock. */
  syncedAt: number | null;
}

export type PhoneTime = ClockView & LastSync & { jumpedMs?: number };

/** The server's time, as well as a phone can tell it while anyone may set its clock. */
export class PhoneClock {
  private known: LastSync;
  private watchedSinceSync = false;
  /** The phone's clock less the steady one, which changes only when it is set or the phone sleeps. */
  private leadMs: number;

  /** `notBefore` is a time that has certainly passed. */
  constructor(
    private readonly device: Pick<ClientServices, 'now' | 'steadyNow'>,
    { skewMs, syncedAt }: LastSync,
    notBefore: number,
  ) {
    const least = notBefore - device.now();
    // If the clock was set back while the app was closed, it was most likely put right.
    const holds = [skewMs, 0].find((skew) => skew >= least - CLOCK_TOLERANCE_MS);
    this.known = { skewMs: holds ?? least, syncedAt };
    this.leadMs = this.measureLead();
  }

  noteSync({ skewMs, syncedAt }: LastSync): void {
    this.known = { skewMs, syncedAt };
    this.leadMs = this.measureLead();
    this.watchedSinceSync = true;
  }

  read(): PhoneTime {
    // Only setting takes a clock back. A jump ahead may be sleep, which the next sync will tell.
    const jumpMs = this.measureLead() - this.leadMs;
    if (jumpMs < -CLOCK_TOLERANCE_MS) {
      this.known.skewMs -= jumpMs;
      this.leadMs += jumpMs;
    }
    const jumpedMs = this.watchedSinceSync ? Math.max(0, jumpMs) : undefined;
    return { ...this.known, jumpedMs, now: this.device.now() + this.known.skewMs };
  }

  private measureLead(): number {
    return Math.round(this.device.now() - this.device.steadyNow());
  }
}
