import {withTimeout} from 'es-toolkit';

export interface Pace {
  /** The wait after the first failure. It doubles up to `longestWaitMs`. */
  firstWaitMs: number;
  longestWaitMs: number;
  timeoutMs: number;
}

class Interrupted extends Error {}

/** Repeats a step until it has no more work, one run at a time, backing off after a failure. */
export class RetryLoop {
  private running: Promise<void> | null = null;
  private timer: ReturnType<typeof setTimeout> | undefined;
  private interrupt: (() => void) | undefined;
  private failures = 0;
  private stopped = false;

  constructor(
    /** Returns the next step to take, if there is one. */
    private readonly nextStep: () => (() => Promise<void>) | undefined,
    private readonly onFailure: (error: unknown) => void,
    private readonly pace: Pace,
  ) {}

  /** There may be new work. It starts after the screen has drawn, and respects a back-off. */
  wake(): void {
    if (!this.running && this.timer === undefined && this.nextStep())
      this.runAfter(0);
  }

  /** Resolves when the work is done or a step has failed. */
  run(): Promise<void> {
    clearTimeout(this.timer);
    this.timer = undefined;
    this.running ??= Promise.resolve().then(() => this.work());
    return this.running;
  }

  /** The network changed: a request sent over the old one may never be answered. */
  restart(): Promise<void> {
    this.failures = 0;
    this.interrupt?.();
    return this.run();
  }

  async stop(): Promise<void> {
    this.stopped = true;
    await this.restart();
  }

  /** Steps make their requests through this, so that none can hang the loop. */
  request<T>(send: () => Promise<T>): Promise<T> {
    const answer = (): Promise<T> =>
      new Promise((resolve, reject) => {
        this.interrupt = () => reject(new Interrupted());
        if (this.stopped) this.interrupt();
        else send().then(resolve, reject);
      });
    return withTimeout(answer, this.pace.timeoutMs);
  }

  private async work(): Promise<void> {
    for (
      let step = this.nextStep();
      step && !this.stopped;
      step = this.nextStep()
    ) {
      try {
        await step();
        this.failures = 0;
      } catch (error) {
        if (error instanceof Interrupted) continue;
        this.runAfter(
          Math.min(
            this.pace.firstWaitMs * 2 ** this.failures++,
            this.pace.longestWaitMs,
          ),
        );
        this.onFailure(error);
        break;
      }
    }
    this.running = null;
  }

  private runAfter(ms: number): void {
    if (!this.stopped) this.timer = setTimeout(() => void this.run(), ms);
  }
}
