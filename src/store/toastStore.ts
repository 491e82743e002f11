import { create } from 'zustand';
import { client } from './clientStore';

const TOAST_MS = 4000;
/** Long enough to read it, think again and reach the button. */
const TOAST_WITH_ACTION_MS = 8000;

export interface ToastAction {
  label: string;
  run: () => unknown;
}

interface ToastState {
  toast: { text: string; action?: ToastAction } | null;
  /** For screen readers alone. */
  spoken: string | null;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, spoken: null }));

const timers: Partial<Record<keyof ToastState, ReturnType<typeof setTimeout>>> = {};

function flash<Kind extends keyof ToastState>(
  kind: Kind,
  message: ToastState[Kind],
  forMs: number,
): void {
  clearTimeout(timers[kind]);
  useToastStore.setState({ [kind]: message });
  timers[kind] = setTimeout(() => useToastStore.setState({ [kind]: null }), forMs);
}

export function showToast(text: string, action?: ToastAction): void {
  flash('toast', { text, action }, action ? TOAST_WITH_ACTION_MS : TOAST_MS);
}

export const speak = (spoken: string): void => flash('spoken', spoken, TOAST_MS);

/** For work that has no place of its own on screen to report a failure. */
export const toastIfFails = (work: Promise<unknown>): void => client().detach(work);

export function runToastAction({ run }: ToastAction): void {
  useToastStore.setState({ toast: null });
  toastIfFails(Promise.resolve().then(run));
}
