/** A date or time dialog, open while it is mounted. Exactly one of the callbacks runs. */
export interface DatePickerProps {
  mode: 'date' | 'time';
  title: string;
  value: Date;
  maximumDate?: Date;
  onConfirm(value: Date): void;
  onDismiss(): void;
}
