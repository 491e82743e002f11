import { create } from 'zustand';
import { client } from './clientStore';

const TOAST_MS = 4000;

interface ToastState {
  toast: string | null;
  /** For screen readers alone. */
  spoken: string;
}

export const useToastStore = create<ToastState>(() => ({ toast: null, spoken: '' }));

let timer: ReturnType<typeof setTimeout> | undefined;

function flash(message: Partial<ToastState>): void {
  clearTimeout(timer);
  useToastStore.setState(message);
  timer = setTimeout(() => useToastStore.setState(useToastStore.getInitialState()), TOAST_MS);
}

export const showToast = (toast: string): void => flash({ toast });
export const speak = (spoken: string): void => flash({ spoken });

/** For work that has no place of its own on screen to report a failure. */
export const toastIfFails = (work: Promise<unknown>): void => client().detach(work);
