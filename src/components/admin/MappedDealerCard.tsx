import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { DealerMappingDetail } from "../../api/generated";
import { formatPhone } from "../../utils/formatValues";
import { AppText } from "../common/AppText";
import { IconButton } from "../common/IconButton";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { UserAvatar } from "./UserAvatar";

interface Props {
  mapping: DealerMappingDetail;
  onRemove: (mapping: DealerMappingDetail) => void;
}

export const MappedDealerCard = memo(function MappedDealerCard({
  mapping,
  onRemove,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = mapping.dealerName;
  return (
    <RowGroup>
      <ListRow
        title={name}
        subtitle={mapping.dealerTerritoryName}
        start={<UserAvatar user={{ name, role: "dealer" }} />}
        end={
          <IconButton
            icon="close"
            tone="primary"
            label={t("dealerMapping.unmapDealer", { name })}
            onPress={() => onRemove(mapping)}
          />
        }
      >
        <AppText variant="caption">{formatPhone(mapping.dealerPhone)}</AppText>
      </ListRow>
    </RowGroup>
  );
});
