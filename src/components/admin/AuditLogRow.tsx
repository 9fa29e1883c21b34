import { useNavigation } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { AdminParamList } from "../../navigation/routes/adminRoutes";
import { Icon } from "../common/Icon";
import { ListRow } from "../common/ListRow";

/** A menu row that opens the audit log. */
export function AuditLogRow({ filter }: { filter?: AdminParamList["AuditLog"] }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      title={t("auditLog.title")}
      start={<Icon name="time-outline" tone="neutral" />}
      onPress={() => navigation.navigate("AuditLog", filter)}
    />
  );
}
