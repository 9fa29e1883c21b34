import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { LanguageCode } from "../../api/generated";
import { LANGUAGE_CODES, LANGUAGES } from "../../constants/languages";
import { spacing } from "../../constants/theme";
import { AppText } from "../common/AppText";
import { Direction } from "../common/Direction";
import { Touchable } from "../common/Touchable";
import { WrapRow } from "../common/WrapRow";
import { controlStyles } from "../forms/controlStyles";

interface Props {
  onSelect: (languageCode: LanguageCode) => void;
}

/** Always left to right, so that choosing Urdu does not move the tiles under the finger. */
export function LanguageGrid({ onSelect }: Props): ReactElement {
  const { t, i18n } = useTranslation();
  return (
    <Direction direction="ltr">
      <WrapRow role="radiogroup" aria-label={t("language.title")} columnCount={3}>
        {LANGUAGE_CODES.map((code) => {
          const isSelected = code === i18n.language;
          return (
            <Touchable
              key={code}
              role="radio"
              aria-checked={isSelected}
              onPress={() => onSelect(code)}
              style={[controlStyles.option, styles.tile, isSelected && controlStyles.selected]}
            >
              <AppText
                variant="heading"
                tone={isSelected ? "primary" : undefined}
                style={styles.name}
              >
                {LANGUAGES[code].nativeName}
              </AppText>
              <AppText variant="small">{LANGUAGES[code].englishName}</AppText>
            </Touchable>
          );
        })}
      </WrapRow>
    </Direction>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, justifyContent: "center", minHeight: 84, paddingVertical: spacing.sm },
  name: { lineHeight: 28 },
});
