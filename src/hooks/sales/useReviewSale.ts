import { StackActions, useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { type SaleReviewInput, useReviewSaleMutation } from "../../api/generated";
import { matchesRoute } from "../../navigation/matchesRoute";
import { useLeaveAfterSave } from "../useLeaveAfterSave";
import { useShowSuccess } from "../useShowSuccess";

/** Returns a function that sends a decision, then opens the next pending sale or goes back. */
export function useReviewSale(saleId: string): (input: SaleReviewInput) => Promise<void> {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const leaveAfterSave = useLeaveAfterSave();
  const showSuccess = useShowSuccess();
  const [reviewSale] = useReviewSaleMutation();
  return async (saleReviewInput) => {
    const { status, reviewQueue } = await reviewSale({ saleId, saleReviewInput }).unwrap();
    showSuccess(t(status === "approved" ? "saleReview.approved" : "saleReview.rejected"));
    if (!navigation.isFocused()) return;
    const nextSaleId = reviewQueue?.nextSaleId;
    // Compare or a notification may have opened this sale over the next one.
    const previousRoute = navigation.getState()?.routes.at(-2);
    if (nextSaleId && !matchesRoute(previousRoute, "SaleDetail", { saleId: nextSaleId })) {
      leaveAfterSave(StackActions.replace("SaleDetail", { saleId: nextSaleId }));
    } else {
      leaveAfterSave();
    }
  };
}
