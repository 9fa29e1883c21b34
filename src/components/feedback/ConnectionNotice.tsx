import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { useIsOnline } from "../../hooks/sync/useIsOnline";
import { Notice } from "./Notice";

/** Says "needs connection" on a screen whose content, such as a form, stays visible offline. */
export function ConnectionNotice({ message }: { message?: string }): ReactElement | null {
  const { t } = useTranslation();
  if (useIsOnline()) return null;
  return (
    <Notice
      tone="neutral"
      icon="cloud-offline-outline"
      title={t("states.needsConnectionTitle")}
      message={message ?? t("states.needsConnectionMessage")}
    />
  );
}
