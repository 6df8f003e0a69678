import type { ReactNode } from 'react';
import { Card } from '../Card';
import { RadioOption } from '../RadioOption';

interface ModeOptionsProps<Mode> {
  label: string;
  modes: readonly Mode[];
  value: Mode;
  onChange(mode: Mode): void;
  describeMode(mode: Mode): {
    label: string;
    description?: string;
    accessory?: ReactNode;
  };
}

export function ModeOptions<Mode extends string>({
  label,
  modes,
  value,
  onChange,
  describeMode,
}: ModeOptionsProps<Mode>) {
  return (
    <Card role="radiogroup" aria-label={label}>
      {modes.map(mode => (
        <RadioOption
          key={mode}
          {...describeMode(mode)}
          isSelected={mode === value}
          onSelect={() => onChange(mode)}
        />
      ))}
    </Card>
  );
}
