import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ActionBar } from "../../components/common/ActionBar";
import { AppText } from "../../components/common/AppText";
import { BrandMark } from "../../components/common/BrandMark";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { LanguageGrid } from "../../components/onboarding/LanguageGrid";
import { colors } from "../../constants/theme";
import { useLanguageCode } from "../../hooks/useLanguageCode";
import { applyLanguage } from "../../i18n/i18n";
import { useAppDispatch } from "../../store/hooks";
import { languageSelected } from "../../store/preferencesSlice";

/** The first-launch picker. A tile previews its language; Continue saves it. */
export function LanguageScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const languageCode = useLanguageCode();
  return (
    <Screen backgroundColor={colors.card}>
      <ScreenScrollView>
        <BrandMark size={48} />
        <View>
          <AppText role="heading" variant="headline">
            {t("language.choose")}
          </AppText>
          <AppText color={colors.secondaryText}>{t("language.changeLater")}</AppText>
        </View>
        <LanguageGrid onSelect={applyLanguage} />
      </ScreenScrollView>
      <ActionBar>
        <Button
          label={t("common.continue")}
          onPress={() => dispatch(languageSelected(languageCode))}
        />
      </ActionBar>
    </Screen>
  );
}
