import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";

import type { LeadRecord } from "../../../sync/records";
import { Card } from "../../common/Card";
import { SectionHeader } from "../../common/SectionHeader";
import { TyreDiagram } from "../diagram/TyreDiagram";
import { TyreMarker, type TyrePlacement } from "../diagram/TyreMarker";
import { ConditionBadges } from "./ConditionBadges";

export function LeadTyres({ lead }: { lead: LeadRecord }): ReactElement {
  const { t } = useTranslation();
  const tyres = lead.tyreConditions;

  function renderTyre(placement: TyrePlacement): ReactElement {
    const tyre = tyres.find(({ position }) => position === placement.slot.position);
    return (
      <TyreMarker
        placement={placement}
        condition={tyre?.condition ?? null}
        treadMm={tyre?.treadMm ?? null}
      />
    );
  }

  return (
    <>
      <SectionHeader title={t("tyres.title")} />
      <Card>
        <TyreDiagram
          vehicleType={lead.vehicleType}
          wheelCount={tyres.length}
          renderTyre={renderTyre}
        />
        <ConditionBadges counts={lead.tyreConditionCounts} isCentered />
      </Card>
    </>
  );
}
