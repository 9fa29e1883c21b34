import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";

import { LANGUAGES } from "../../constants/languages";
import { useLanguageCode } from "../../hooks/useLanguageCode";
import { Chip } from "../common/Chip";

export function LanguageButton(): ReactElement {
  const navigation = useNavigation();
  return (
    <Chip
      role="button"
      icon="language"
      label={LANGUAGES[useLanguageCode()].nativeName}
      onPress={() => navigation.navigate("ChangeLanguage")}
    />
  );
}
