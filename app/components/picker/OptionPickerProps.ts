export interface OptionPickerProps {
  /** The field's name. */
  label: string;
  optionLabels: readonly string[];
  selectedLabel: string;
  onSelect(optionLabel: string): void;
}
