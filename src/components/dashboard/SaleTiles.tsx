import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { SaleCounts } from "../../api/generated";
import { formatNumber } from "../../utils/formatValues";
import { SectionHeader } from "../common/SectionHeader";
import { StatTile } from "../common/StatTile";
import { WrapRow } from "../common/WrapRow";
import { SALE_STATUS_APPEARANCE, SALE_STATUSES } from "../sales/saleAppearance";

export function SaleTiles({ counts }: { counts: SaleCounts }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeader
        title={t("common.sales")}
        action={{ label: t("common.viewAll"), onPress: () => navigation.navigate("Sales") }}
      />
      <WrapRow columnCount={3}>
        {SALE_STATUSES.map((status) => (
          <StatTile
            key={status}
            {...SALE_STATUS_APPEARANCE[status]}
            value={formatNumber(counts[status])}
            label={t(`saleStatuses.${status}`)}
            onPress={() => navigation.navigate("Sales", { status })}
          />
        ))}
      </WrapRow>
    </>
  );
}
