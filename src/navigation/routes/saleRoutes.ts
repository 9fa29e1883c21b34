import type { SaleStatus } from "../../api/generated";
import { PointsScreen } from "../../screens/points/PointsScreen";
import { RecordSaleScreen } from "../../screens/sales/RecordSaleScreen";
import { SaleDetailScreen } from "../../screens/sales/SaleDetailScreen";
import { SalesScreen } from "../../screens/sales/SalesScreen";

export type SaleParamList = {
  Sales: { status: SaleStatus } | undefined;
  /** `entryId` names a failed outbox entry to fix; `replacesSaleId`, a rejected sale to resubmit. */
  RecordSale: { leadId: string; entryId?: string; replacesSaleId?: string };
  SaleDetail: { saleId: string };
  Points: undefined;
};

export const saleScreens = {
  Sales: SalesScreen,
  RecordSale: RecordSaleScreen,
  SaleDetail: SaleDetailScreen,
  Points: PointsScreen,
};
