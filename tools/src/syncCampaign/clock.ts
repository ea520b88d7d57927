interface Timer {
  at: number;
  action(): void;
}

/** True time, which moves only when told to. */
export class VirtualClock {
  now = Date.UTC(2026, 5, 1);
  private readonly timers = new Set<Timer>();

  readonly setTimer = (delayMs: number, action: () => void): (() => void) => {
    const timer = { at: this.now + delayMs, action };
    this.timers.add(timer);
    return () => this.timers.delete(timer);
  };

  /** Fires the timers that fall due, in order, awaiting `settle` after each. */
  async advance(ms: number, settle: () => Promise<unknown>): Promise<void> {
    const end = this.now + ms;
    for (;;) {
      const [next] = [...this.timers]
        .filter(({ at }) => at <= end)
        .sort((a, b) => a.at - b.at);
      this.now = next?.at ?? end;
      if (!next) return;
      this.timers.delete(next);
      next.action();
      await settle();
    }
  }
}
