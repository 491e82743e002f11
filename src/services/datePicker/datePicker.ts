export interface DatePickerProps {
  /** `YYYY-MM-DD` */
  value: string;
  label: string;
  locale: string;
  scheme: 'dark' | 'light';
  accentColor: string;
  /** The picker is open while it is mounted. It may pick several times before it closes. */
  onPick: (date: string) => void;
  /** A picker that is a dialog has closed, and wants to be unmounted. */
  onClose: () => void;
}
