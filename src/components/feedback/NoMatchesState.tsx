import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import { EmptyState } from "./EmptyState";

export function NoMatchesState({ onClear }: { onClear: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon="search-outline"
      tone="neutral"
      title={t("states.noMatchesTitle")}
      message={t("states.noMatchesMessage")}
      action={{ label: t("common.clearFilters"), variant: "outlined", onPress: onClear }}
    />
  );
}
