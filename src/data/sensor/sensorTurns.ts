import { oneAtATime } from '../oneAtATime';

/** The phone has one sensor link. Whatever asks for it last gets it, once the job before has let go. */
export class SensorTurns {
  private current: AbortController | null = null;
  private readonly inTurn = oneAtATime();

  get idle(): boolean {
    return this.current === null;
  }

  take<Result>(
    job: (signal: AbortSignal) => Promise<Result>,
    turn = new AbortController(),
  ): Promise<Result> {
    this.stop();
    this.current = turn;
    return this.inTurn(() => job(turn.signal)).finally(() => {
      if (this.current === turn) this.current = null;
    });
  }

  stop(): void {
    this.current?.abort();
  }
}
