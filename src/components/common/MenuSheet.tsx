import type { ReactElement } from "react";
import { View } from "react-native";

import type { Tone } from "../../constants/theme";
import type { IconName } from "./Icon";
import { IconCircle } from "./IconCircle";
import { ListRow } from "./ListRow";
import { Sheet, type SheetState } from "./Sheet";

export interface MenuItem {
  label: string;
  icon: IconName;
  tone?: Tone;
  onPress: () => void;
}

interface Props extends SheetState {
  title: string;
  subtitle?: string;
  items: MenuItem[];
}

/** A list of actions. `onClose` runs before the pressed item's `onPress`. */
export function MenuSheet({ items, ...sheet }: Props): ReactElement {
  return (
    <Sheet {...sheet}>
      <View>
        {items.map(({ label, icon, tone = "neutral", onPress }) => (
          <ListRow
            key={label}
            title={label}
            start={<IconCircle icon={icon} tone={tone} />}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
