import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useGetSetupStatusQuery } from "../../api/generated";
import { Button } from "../common/Button";
import { Card } from "../common/Card";
import { SetupProgress } from "./SetupProgress";

/** Leads a new admin to the checklist. A missing default dealer, which is optional, shows no card. */
export function SetupPromptCard(): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { data: status } = useGetSetupStatusQuery();
  if (!status || (status.hasTerritory && status.hasDealerMapping)) return null;
  return (
    <Card>
      <SetupProgress status={status} />
      <Button
        label={t("common.continue")}
        icon="arrow-forward"
        onPress={() => navigation.navigate("Tabs", { screen: "SettingsTab" })}
      />
    </Card>
  );
}
