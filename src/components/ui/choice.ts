export interface Choice<Value> {
  value: Value;
  label: string;
  count?: number;
}

export interface ChoiceProps<Value> {
  choices: readonly Choice<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export const choiceText = ({ label, count }: Choice<unknown>) =>
  count ? `${label}\u00a0·\u00a0${count}` : label;
