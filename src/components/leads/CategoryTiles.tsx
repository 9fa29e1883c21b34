import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeadCategory } from "../../api/generated";
import { LEAD_CATEGORIES } from "../../utils/leads/leadOptions";
import { WrapRow } from "../common/WrapRow";
import { ChoiceTile } from "../forms/ChoiceTile";
import { CATEGORY_APPEARANCE } from "./leadAppearance";

interface Props {
  value: LeadCategory | null;
  onChange: (category: LeadCategory) => void;
}

export function CategoryTiles({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <WrapRow columnCount={3} role="radiogroup" aria-label={t("leadForm.interest")}>
      {LEAD_CATEGORIES.map((category) => (
        <ChoiceTile
          key={category}
          label={t(`categories.${category}`)}
          icon={CATEGORY_APPEARANCE[category].icon}
          iconTone={CATEGORY_APPEARANCE[category].tone}
          isSelected={category === value}
          onPress={() => onChange(category)}
        />
      ))}
    </WrapRow>
  );
}
