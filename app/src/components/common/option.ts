/** One choice of a select, radio group, segmented control or tab list. */
export interface Option<Value> {
  value: Value;
  label: string;
  /** A second line, shown by radio and checkbox groups. */
  hint?: string;
}
