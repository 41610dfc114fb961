import { Chip, ChipRow } from '@/components/ui';

/** One line of chips, of which one is chosen. The first stands for an undefined `value`. */
export function FilterBar({ label, allLabel, options, value, onChange }) {
  return (
    <ChipRow scroll role="radiogroup" aria-label={label} className="py-1">
      {[{ label: allLabel }, ...options].map((option) => (
        <Chip
          key={option.label}
          role="radio"
          label={option.label}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </ChipRow>
  );
}
