export interface DateTimeInputProps {
  mode: 'date' | 'time';
  label: string;
  /** YYYY-MM-DD or HH:mm, or '' when empty. */
  value: string;
  onChange: (value: string) => void;
  isInvalid: boolean;
  /** Lets the user clear the value. */
  isOptional?: boolean;
  minDate?: string;
  maxDate?: string;
}
