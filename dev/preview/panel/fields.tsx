interface FieldProps<Value> {
  label: string;
  value: Value;
  onChange: (value: Value) => void;
}

export function CheckboxField({ label, value, onChange }: FieldProps<boolean>) {
  return (
    <label>
      {label}
      <input type="checkbox" checked={value} onChange={event => onChange(event.target.checked)} />
    </label>
  );
}

export function SliderField({
  label,
  value,
  onChange,
  min,
  max,
}: FieldProps<number> & { min: number; max: number }) {
  return (
    <label>
      {label}
      <input
        type="range"
        min={min}
        max={max}
        value={value}
        onChange={event => onChange(event.target.valueAsNumber)}
      />
    </label>
  );
}

export function SelectField<Value extends string>({
  label,
  value,
  onChange,
  optionLabels,
}: FieldProps<Value> & { optionLabels: Record<Value, string> }) {
  return (
    <label>
      {label}
      <select value={value} onChange={event => onChange(event.target.value as Value)}>
        {Object.entries<string>(optionLabels).map(([optionValue, optionLabel]) => (
          <option key={optionValue} value={optionValue}>
            {optionLabel}
          </option>
        ))}
      </select>
    </label>
  );
}
