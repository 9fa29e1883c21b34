import type { ReactElement } from "react";

import { Sheet, type SheetState } from "../common/Sheet";
import { OptionCard } from "./OptionCard";

interface Props<Value> extends SheetState {
  title: string;
  options: { value: Value; label: string }[];
  selectedValue: Value | null;
  onSelect: (value: Value) => void;
}

/** A short list of options that closes on a choice. */
export function OptionSheet<Value>({
  options,
  selectedValue,
  onSelect,
  ...sheet
}: Props<Value>): ReactElement {
  return (
    <Sheet {...sheet}>
      {options.map(({ value, label }) => (
        <OptionCard
          key={label}
          title={label}
          isSelected={value === selectedValue}
          onPress={() => {
            sheet.onClose();
            onSelect(value);
          }}
        />
      ))}
    </Sheet>
  );
}
