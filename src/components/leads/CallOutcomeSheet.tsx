import { useNavigation } from "@react-navigation/native";
import { type ReactElement, useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState } from "react-native";

import type { LeadSummary } from "../../api/generated";
import { FOLLOW_UP_OUTCOMES } from "../../utils/leads/leadOptions";
import { MenuSheet } from "../common/MenuSheet";
import type { Appearance } from "./leadAppearance";

const OUTCOME_APPEARANCE: Record<(typeof FOLLOW_UP_OUTCOMES)[number], Appearance> = {
  willVisit: { icon: "storefront", tone: "success" },
  askedPrice: { icon: "pricetag", tone: "info" },
  callLater: { icon: "time", tone: "warning" },
  noAnswer: { icon: "volume-mute", tone: "primary" },
};

interface Props {
  lead: LeadSummary;
  onClose: () => void;
}

/** Mount it when the dialer opens: the sheet appears when the app next becomes active. */
export function CallOutcomeSheet({ lead, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [hasReturned, setHasReturned] = useState(false);

  useEffect(() => {
    const subscription = AppState.addEventListener("change", (appState) => {
      if (appState === "active") setHasReturned(true);
    });
    return () => subscription.remove();
  }, []);

  function openFollowUp(note?: string): void {
    navigation.navigate("FollowUp", { leadId: lead.id, note });
  }

  const presetItems = FOLLOW_UP_OUTCOMES.map((outcome) => {
    const label = t(`followUpOutcomes.${outcome}`);
    return { ...OUTCOME_APPEARANCE[outcome], label, onPress: () => openFollowUp(label) };
  });
  return (
    <MenuSheet
      isOpen={hasReturned}
      onClose={onClose}
      title={t("followUp.afterCall", { name: lead.customerName })}
      items={[
        ...presetItems,
        { label: t("followUp.otherOutcome"), icon: "create", onPress: () => openFollowUp() },
      ]}
    />
  );
}
