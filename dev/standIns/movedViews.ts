/**
 * A phone calls `onLayout` when a view moves, and react-native-web only when it is resized. A list
 * whose rows have changed places then loses count, and draws them all. So this reports moves too.
 */
export function reportMovedViews(): void {
  globalThis.ResizeObserver = class extends ResizeObserver {
    private readonly tops: Map<HTMLElement, number>;
    private frame = 0;
    private readonly changes = new MutationObserver(() => {
      cancelAnimationFrame(this.frame);
      this.frame = requestAnimationFrame(() => this.observeMovedAnew());
    });

    constructor(report: ResizeObserverCallback) {
      const tops = new Map<HTMLElement, number>();
      super((entries, observer) => {
        for (const view of entries.map(({ target }) => target as HTMLElement)) {
          tops.set(view, view.offsetTop);
        }
        report(entries, observer);
      });
      this.tops = tops;
      this.changes.observe(document.body, { childList: true, subtree: true });
    }

    override unobserve(view: HTMLElement): void {
      this.tops.delete(view);
      super.unobserve(view);
    }

    override disconnect(): void {
      this.changes.disconnect();
      this.tops.clear();
      super.disconnect();
    }

    private observeMovedAnew(): void {
      for (const [view, top] of this.tops) {
        if (view.offsetTop === top) continue;
        this.unobserve(view);
        this.observe(view);
      }
    }
  };
}
