/** Props of the platform's date picker. Dates are `yyyy-MM-dd`. */
export interface DateFieldProps {
  /** The accessible name. It is not drawn. */
  readonly label: string;
  readonly value: string;
  onChange(value: string): void;
}
