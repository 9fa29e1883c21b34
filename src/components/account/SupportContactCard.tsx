import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { AppText } from "../common/AppText";
import { IconCircle } from "../common/IconCircle";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";
import { embedLeftToRight } from "../../utils/formatValues";

export function SupportContactCard({ contact }: { contact: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow title={t("privacy.support")} start={<IconCircle icon="help-buoy" tone="info" />}>
        <AppText selectable>{embedLeftToRight(contact)}</AppText>
      </ListRow>
    </RowGroup>
  );
}
