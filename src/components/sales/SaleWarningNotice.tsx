import { StackActions, useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SaleWarning } from "../../api/generated";
import { getIndiaDate } from "../../utils/dates";
import { formatRelativeDate } from "../../utils/formatDates";
import { joinCaption } from "../../utils/leads/leadSummary";
import { Notice } from "../feedback/Notice";

export function SaleWarningNotice({ warning }: { warning: SaleWarning }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { type, serial, otherSale } = warning;
  const title = t(`saleReview.warnings.${type}`, { serial });
  if (!otherSale) return <Notice tone="warning" icon="warning" title={title} />;

  const date = formatRelativeDate(getIndiaDate(otherSale.reviewedAt ?? otherSale.createdAt));
  return (
    <Notice
      tone="warning"
      icon="warning"
      title={title}
      message={joinCaption(otherSale.recordedByName, t(`saleStatuses.${otherSale.status}`), date)}
      action={{
        label: t("saleReview.compare"),
        icon: "swap-horizontal",
        onPress: () =>
          navigation.dispatch(StackActions.push("SaleDetail", { saleId: otherSale.id })),
      }}
    />
  );
}
