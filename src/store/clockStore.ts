import { create } from 'zustand';
import { calendarDateOf } from '../domain/common/calendarDate';
import { device, useAccountStore } from './clientStore';

interface ClockState {
  /** By the server's clock, like the times of readings. */
  now: number;
  /** By the phone's own calendar, like deadlines. */
  today: string;
}

export const useClockStore = create<ClockState>(() => ({ now: 0, today: '' }));

export function tickClock(): void {
  const deviceNow = device().now();
  useClockStore.setState({
    now: deviceNow + useAccountStore.getState().skewMs,
    today: calendarDateOf(deviceNow),
  });
}

export function currentYear(): number {
  return new Date(device().now()).getFullYear();
}
