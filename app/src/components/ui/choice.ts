/** What every control that picks one of a few options takes. */
export type ChoiceProps<T> = {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: T; label: string }[];
  value: T | null | undefined;
  onChange: (value: T) => void;
  className?: string;
};
