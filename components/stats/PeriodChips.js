import { PERIODS } from '../../utils/stats/periods';
import { Chip, ChipRow } from '../form/Chip';

/** Picks one of periods. value is the selected period, or null for none. children are further chips. */
export function PeriodChips({ periods = Object.values(PERIODS), value, onChange, children }) {
  return (
    <ChipRow>
      {periods.map((period) => (
        <Chip
          key={period.id}
          label={period.label}
          isSelected={period.id === value?.id}
          onPress={() => onChange(period)}
        />
      ))}
      {children}
    </ChipRow>
  );
}
