import type { ReactElement } from "react";
import { StyleSheet, View } from "react-native";

import { colors, tones } from "../../constants/theme";
import { formatRegistrationNumber } from "../../utils/formatValues";
import { AppText } from "./AppText";
import { Direction } from "./Direction";

export function NumberPlate({ regNumber }: { regNumber: string }): ReactElement {
  return (
    <View style={styles.container}>
      <Direction direction="ltr" style={styles.plate}>
        <View style={styles.stripe} />
        <AppText isBold style={styles.number}>
          {formatRegistrationNumber(regNumber)}
        </AppText>
      </Direction>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flexDirection: "row", flexShrink: 1 },
  plate: {
    backgroundColor: colors.card,
    borderColor: colors.text,
    borderRadius: 4,
    borderWidth: 1,
    flexDirection: "row",
    flexShrink: 1,
    overflow: "hidden",
  },
  stripe: { backgroundColor: tones.info.color, width: 6 },
  number: { fontSize: 13, letterSpacing: 0.5, lineHeight: 20, paddingHorizontal: 6 },
});
