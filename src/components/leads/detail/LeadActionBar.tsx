import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { type LeadAction, useReopenLeadMutation } from "../../../api/generated";
import { useSheet } from "../../../hooks/useSheet";
import { useShowSuccess } from "../../../hooks/useShowSuccess";
import type { LeadRecord } from "../../../sync/records";
import { showErrorToast } from "../../../utils/errorMessages";
import { ActionBar } from "../../common/ActionBar";
import { Button, type ButtonProps } from "../../common/Button";
import { AllotSheet } from "../AllotSheet";

/** The frequent actions among `lead.allowedActions`. The last one is the main action. */
export function LeadActionBar({ lead }: { lead: LeadRecord }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showSuccess = useShowSuccess();
  const [allotSheet, openAllotSheet] = useSheet();
  const [reopenLead] = useReopenLeadMutation();
  const leadId = lead.id;

  const buttons: (ButtonProps & { action: LeadAction })[] = [
    {
      action: "add_follow_up",
      label: t("followUp.add"),
      onPress: () => navigation.navigate("FollowUp", { leadId }),
    },
    {
      action: "record_sale",
      label: t("saleForm.title"),
      onPress: () => navigation.navigate("RecordSale", { leadId }),
    },
    {
      action: "allot",
      label: t(lead.dealerId ? "allotment.reallot" : "allotment.allot"),
      icon: "storefront-outline",
      onPress: openAllotSheet,
    },
    {
      action: "reopen",
      label: t("leadDetail.reopen"),
      icon: "refresh",
      onPress: () =>
        reopenLead({ leadId })
          .unwrap()
          .then(() => showSuccess(t("leadEvents.reopened")), showErrorToast),
    },
  ];
  const allowedButtons = buttons.filter(({ action }) => lead.allowedActions.includes(action));
  if (allowedButtons.length === 0) return null;
  return (
    <>
      <ActionBar>
        {allowedButtons.map(({ action, ...button }, index) => (
          <Button
            key={action}
            variant={index === allowedButtons.length - 1 ? "filled" : "outlined"}
            {...button}
          />
        ))}
      </ActionBar>
      {allotSheet.isOpen && <AllotSheet lead={lead} onClose={allotSheet.onClose} />}
    </>
  );
}
