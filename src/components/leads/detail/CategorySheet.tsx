import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type LeadSummary, useUpdateLeadMutation } from "../../../api/generated";
import { useShowSuccess } from "../../../hooks/useShowSuccess";
import { ConfirmSheet } from "../../feedback/ConfirmSheet";
import { CategoryTiles } from "../CategoryTiles";

interface Props {
  lead: LeadSummary;
  onClose: () => void;
}

/** Open while mounted. */
export function CategorySheet({ lead, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showSuccess = useShowSuccess();
  const [updateLead] = useUpdateLeadMutation();
  const [category, setCategory] = useState(lead.category);

  async function saveCategory(): Promise<void> {
    if (category === lead.category) return;
    await updateLead({ leadId: lead.id, leadChanges: { category } }).unwrap();
    showSuccess(t("leadEvents.category_changed", { category: t(`categories.${category}`) }));
  }

  return (
    <ConfirmSheet
      isOpen
      onClose={onClose}
      title={t("leadDetail.changeCategory")}
      confirmLabel={t("common.save")}
      onConfirm={saveCategory}
    >
      <CategoryTiles value={category} onChange={setCategory} />
    </ConfirmSheet>
  );
}
