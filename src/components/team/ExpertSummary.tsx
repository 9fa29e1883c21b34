import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TeamExpertDetail } from "../../api/generated";
import { formatNumber } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { Avatar } from "../common/Avatar";
import { CallButton } from "../common/CallButton";
import { DetailRow } from "../common/DetailRow";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

export function ExpertSummary({ expert }: { expert: TeamExpertDetail }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={expert.name}
        subtitle={expert.shopName}
        start={<Avatar name={expert.name} tone="primary" size={52} />}
        end={expert.phone ? <CallButton name={expert.name} phone={expert.phone} /> : null}
      >
        {expert.shopAddress ? <AppText variant="small">{expert.shopAddress}</AppText> : null}
      </ListRow>
      <DetailRow label={t("team.openLeads")} value={formatNumber(expert.openLeadCount)} />
      <DetailRow label={t("team.balance")} value={formatNumber(expert.balance)} />
    </RowGroup>
  );
}
