/**
 * The picker is open while it is mounted. It draws in place or in the system's own dialog, never in
 * a Modal, so it can open inside a Sheet. Values are text, which no time zone can shift.
 */
export interface DateTimePickerProps {
  /** A date is YYYY-MM-DD, and a time HH:mm. */
  mode: 'date' | 'time';
  label: string;
  value: string;
  /** The first date on offer. */
  earliest?: string;
  /** May be called several times before the picker closes. */
  onChange: (value: string) => void;
  onClose: () => void;
}
