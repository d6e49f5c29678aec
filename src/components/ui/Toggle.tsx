import { View } from 'react-native';

import { Icon } from './Icon';
import { Row } from './Row';
import { Touch } from './Touch';

interface Props {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

/** The picture of a switch, for the inside of whatever is the switch. */
export function Knob({ on }: { on: boolean }) {
  return (
    <View
      className={`h-8 w-[52px] justify-center rounded-full px-1 ${on ? 'items-end bg-accent' : 'items-start bg-key'}`}
    >
      <View className={`h-6 w-6 rounded-full ${on ? 'bg-card' : 'bg-muted'}`} />
    </View>
  );
}

/** An on/off setting. The whole row is the switch. */
export function Toggle({ label, detail, value, onChange, disabled }: Props) {
  return (
    <Touch role="switch" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <Row title={label} detail={detail} trailing={<Knob on={value} />} />
    </Touch>
  );
}

/** One row of a tick list. */
export function Tick({ label, detail, value, onChange, disabled }: Props) {
  const mark = (
    <Icon name={value ? 'checkmark-circle' : 'ellipse-outline'} tone={value ? 'accent' : 'muted'} size={26} />
  );
  return (
    <Touch role="checkbox" aria-checked={value} disabled={disabled} onPress={() => onChange(!value)}>
      <Row title={label} detail={detail} leading={mark} />
    </Touch>
  );
}
