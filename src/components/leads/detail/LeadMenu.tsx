import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeadAction } from "../../../api/generated";
import { useSheet } from "../../../hooks/useSheet";
import type { LeadRecord } from "../../../sync/records";
import { IconButton } from "../../common/IconButton";
import { type MenuItem, MenuSheet } from "../../common/MenuSheet";
import { CategorySheet } from "./CategorySheet";
import { CloseLeadSheet } from "./CloseLeadSheet";

/** The header button for the less frequent actions among `lead.allowedActions`. */
export function LeadMenu({ lead }: { lead: LeadRecord }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [menuSheet, openMenuSheet] = useSheet();
  const [categorySheet, openCategorySheet] = useSheet();
  const [closeLeadSheet, openCloseLeadSheet] = useSheet();

  const items: (MenuItem & { action: LeadAction })[] = [
    {
      action: "edit_details",
      label: t("leadDetail.edit"),
      icon: "create",
      tone: "info",
      onPress: () => navigation.navigate("EditLead", { leadId: lead.id }),
    },
    {
      action: "change_category",
      label: t("leadDetail.changeCategory"),
      icon: "thermometer",
      tone: "warning",
      onPress: openCategorySheet,
    },
    {
      action: "close_as_lost",
      label: t("leadDetail.closeAsLost"),
      icon: "archive",
      tone: "primary",
      onPress: openCloseLeadSheet,
    },
  ];
  const allowedItems = items.filter(({ action }) => lead.allowedActions.includes(action));
  return (
    <>
      {allowedItems.length > 0 && (
        <IconButton
          icon="ellipsis-vertical"
          label={t("leadDetail.moreActions")}
          onPress={openMenuSheet}
        />
      )}
      <MenuSheet {...menuSheet} title={lead.customerName} items={allowedItems} />
      {categorySheet.isOpen && <CategorySheet lead={lead} onClose={categorySheet.onClose} />}
      <CloseLeadSheet {...closeLeadSheet} leadId={lead.id} />
    </>
  );
}
