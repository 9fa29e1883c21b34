import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { ApiError } from "../../api/apiError";
import { getErrorMessage } from "../../utils/errorMessages";
import type { ButtonProps } from "../common/Button";
import { EmptyState } from "./EmptyState";

interface Props {
  error: ApiError;
  onRetry: () => unknown;
}

/** A failed load: needs connection, no longer available, or another error with a retry. */
export function ErrorState({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();
  const message = getErrorMessage(error);
  const action: ButtonProps = { label: t("common.retry"), icon: "refresh", onPress: onRetry };
  if (error.code === "network_error") {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        tone="neutral"
        title={t("states.needsConnectionTitle")}
        message={t("states.needsConnectionMessage")}
        action={action}
      />
    );
  }
  if (error.status === 404) {
    return (
      <EmptyState
        icon="eye-off-outline"
        tone="neutral"
        title={t("states.unavailableTitle")}
        message={message}
      />
    );
  }
  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t("states.errorTitle")}
      message={message}
      action={action}
    />
  );
}
