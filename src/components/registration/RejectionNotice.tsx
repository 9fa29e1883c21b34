import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useAppSelector } from "../../store/hooks";
import { selectAccount } from "../../store/sessionSlice";
import { Notice } from "../feedback/Notice";

/** The reason that the user's own registration was rejected, if it was. */
export function RejectionNotice(): ReactElement | null {
  const { t } = useTranslation();
  const reason = useAppSelector(selectAccount)?.shop?.rejectionReason;
  if (!reason) return null;
  return <Notice tone="primary" icon="alert-circle" title={t("common.reason")} message={reason} />;
}
