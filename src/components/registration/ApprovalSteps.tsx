import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { formatDateTime } from "../../utils/formatDates";
import { IconCircle } from "../common/IconCircle";
import { ListRow } from "../common/ListRow";
import { RowGroup } from "../common/RowGroup";

export function ApprovalSteps({ submittedAt }: { submittedAt: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <RowGroup>
      <ListRow
        title={t("registration.sent")}
        subtitle={formatDateTime(submittedAt)}
        start={<IconCircle icon="checkmark" tone="success" />}
      />
      <ListRow
        title={t("registration.checkTitle")}
        subtitle={t("registration.checkMessage")}
        start={<IconCircle icon="search" tone="warning" />}
      />
      <ListRow
        title={t("registration.earnTitle")}
        subtitle={t("registration.earnMessage")}
        start={<IconCircle icon="star-outline" tone="neutral" />}
      />
    </RowGroup>
  );
}
