import type { SaleStatus } from "../../api/generated";
import { PointsScreen } from "../../screens/points/PointsScreen";
import { SalesScreen } from "../../screens/sales/SalesScreen";

export type SaleParamList = {
  Sales: { status: SaleStatus } | undefined;
  /** `entryId` names the refused outbox entry to fix. */
  RecordSale: { leadId: string; entryId?: string; replacesSaleId?: string };
  SaleDetail: { saleId: string };
  Points: undefined;
};

export const saleScreens = { Sales: SalesScreen, Points: PointsScreen };
