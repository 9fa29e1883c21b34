import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { LanguageGrid } from "../../components/onboarding/LanguageGrid";
import type { RootScreenProps } from "../../navigation/types";
import { useAppDispatch } from "../../store/hooks";
import { languageSelected } from "../../store/preferencesSlice";

export function ChangeLanguageScreen({
  navigation,
}: RootScreenProps<"ChangeLanguage">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  return (
    <Screen title={t("language.title")} hasBanner={false}>
      <ScreenScrollView>
        <LanguageGrid
          onSelect={(languageCode) => {
            dispatch(languageSelected(languageCode));
            navigation.goBack();
          }}
        />
      </ScreenScrollView>
    </Screen>
  );
}
