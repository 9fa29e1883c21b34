import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { TeamExpertSort } from "../../api/generated";
import { useSheet } from "../../hooks/useSheet";
import { Chip } from "../common/Chip";
import { OptionSheet } from "../forms/OptionSheet";

const SORTS: TeamExpertSort[] = ["points", "leads", "conversion", "name"];

interface Props {
  sort: TeamExpertSort;
  onChange: (sort: TeamExpertSort) => void;
}

export function ExpertSortChip({ sort, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  const [sheet, openSheet] = useSheet();
  return (
    <>
      <Chip
        role="button"
        icon="swap-vertical"
        label={t(`team.sorts.${sort}`)}
        onPress={openSheet}
      />
      <OptionSheet
        {...sheet}
        title={t("team.sortBy")}
        options={SORTS.map((value) => ({ value, label: t(`team.sorts.${value}`) }))}
        selectedValue={sort}
        onSelect={onChange}
      />
    </>
  );
}
