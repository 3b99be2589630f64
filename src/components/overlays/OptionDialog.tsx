import type { ReactNode } from 'react';
import { View } from 'react-native';

import { OptionRow } from '../OptionRow';
import { Dialog } from './Dialog';

export interface Option<Value> {
  value: Value;
  label: string;
  hint?: string;
}

interface Props<Value> {
  title: string;
  message?: string;
  options: Option<Value>[];
  selectedValue: Value;
  onSelect: (value: Value) => void;
  onDismiss: () => void;
}

export function OptionDialog<Value>({
  options,
  selectedValue,
  onSelect,
  ...dialogProps
}: Props<Value>): ReactNode {
  function selectOption(value: Value): void {
    dialogProps.onDismiss();
    onSelect(value);
  }

  return (
    <Dialog {...dialogProps}>
      <View role="radiogroup">
        {options.map(({ value, label, hint }) => (
          <OptionRow
            key={label}
            role="radio"
            label={label}
            hint={hint}
            isSelected={value === selectedValue}
            onPress={() => selectOption(value)}
          />
        ))}
      </View>
    </Dialog>
  );
}
