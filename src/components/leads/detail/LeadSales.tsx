import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeadRecord } from "../../../sync/records";
import { formatRupees } from "../../../utils/formatValues";
import { joinCaption } from "../../../utils/leads/leadSummary";
import { AppText } from "../../common/AppText";
import { IconCircle } from "../../common/IconCircle";
import { ListRow } from "../../common/ListRow";
import { RowGroup } from "../../common/RowGroup";
import { SectionHeader } from "../../common/SectionHeader";
import { SALE_STATUS_APPEARANCE } from "../../sales/saleAppearance";
import { SyncBadge } from "../../sync/SyncBadge";

/** Lists `sales`, which arrive oldest first, with the newest on top. */
export function LeadSales({ sales }: Pick<LeadRecord, "sales">): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  if (sales.length === 0) return null;
  return (
    <>
      <SectionHeader title={t("common.sales")} />
      <RowGroup>
        {[...sales].reverse().map((sale) => (
          <ListRow
            key={sale.id}
            title={joinCaption(
              t("sale.tyreCount", { count: sale.quantity }),
              formatRupees(sale.amount),
            )}
            subtitle={t("sale.recordedBy", { name: sale.recordedByName })}
            start={<IconCircle {...SALE_STATUS_APPEARANCE[sale.status]} />}
            onPress={() => navigation.navigate("SaleDetail", { saleId: sale.id })}
          >
            {sale.syncState === "synced" ? (
              <AppText variant="label" tone={SALE_STATUS_APPEARANCE[sale.status].tone}>
                {joinCaption(t(`saleStatuses.${sale.status}`), sale.rejectReason)}
              </AppText>
            ) : (
              <SyncBadge syncState={sale.syncState} />
            )}
          </ListRow>
        ))}
      </RowGroup>
    </>
  );
}
