import { useTranslation } from 'react-i18next';
import type { NumberRange } from '../../domain/settings';
import { formatDecimal } from '../../localization/formatting';
import type { RowHeading } from '../settings/RowContent';
import { SliderRow } from '../settings/SliderRow';

const STEP_MS = 100;

interface DurationRowProps extends RowHeading {
  valueMs: number;
  rangeMs: NumberRange;
  onChange(valueMs: number): void;
}

/** A slider for a time in milliseconds, shown in seconds. */
export function DurationRow({
  valueMs,
  rangeMs,
  ...rowProps
}: DurationRowProps) {
  const { t, i18n } = useTranslation();
  return (
    <SliderRow
      {...rowProps}
      tone="access"
      value={valueMs}
      range={rangeMs}
      step={STEP_MS}
      formatValue={ms =>
        t('access.seconds', {
          seconds: formatDecimal(ms / 1000, i18n.language),
        })
      }
    />
  );
}
