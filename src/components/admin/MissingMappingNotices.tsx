import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TerritoryDetail } from "../../api/generated";
import { useMapDealer } from "../../hooks/admin/useMapDealer";
import { Notice } from "../feedback/Notice";

/** One warning, with its fix, per team leader who cannot allot to the territory's default dealer. */
export function MissingMappingNotices({
  territory,
}: {
  territory: TerritoryDetail;
}): ReactElement | null {
  const { t } = useTranslation();
  const [mapDealer] = useMapDealer();
  const { defaultDealerId: dealerId, defaultDealerName: dealerName } = territory;
  if (dealerId === null) return null;
  return (
    <>
      {territory.unmappedTeamLeaders.map(({ id, name }) => (
        <Notice
          key={id}
          tone="warning"
          icon="warning"
          message={t("territories.missingMapping", { dealerName, teamLeaderName: name })}
          action={{
            label: t("territories.mapNow"),
            onPress: () => mapDealer({ dealerId, teamLeaderId: id }),
          }}
        />
      ))}
    </>
  );
}
