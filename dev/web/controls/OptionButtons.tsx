interface OptionButtonsProps<Value> {
  label: string;
  options: [label: string, value: Value][];
  value: Value;
  onChange(value: Value): void;
}

export function OptionButtons<Value>({
  label,
  options,
  value,
  onChange,
}: OptionButtonsProps<Value>) {
  return (
    <div className="control" role="group" aria-label={label}>
      <span>{label}</span>
      <div className="options">
        {options.map(([optionLabel, optionValue]) => (
          <button
            key={optionLabel}
            aria-pressed={optionValue === value}
            onClick={() => onChange(optionValue)}
          >
            {optionLabel}
          </button>
        ))}
      </div>
    </div>
  );
}
