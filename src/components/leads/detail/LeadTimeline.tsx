import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import type { LeadRecord } from "../../../sync/records";
import { buildTimeline } from "../../../utils/leads/leadTimeline";
import { RowGroup } from "../../common/RowGroup";
import { SectionHeader } from "../../common/SectionHeader";
import { TextButton } from "../../common/TextButton";
import { LeadStatusBadge } from "../LeadStatusBadge";
import { EventRow, FollowUpRow, NextFollowUpRow } from "./TimelineRows";

const COLLAPSED_ROW_COUNT = 5;

/** The status, the next follow-up, and the events and follow-up log, newest first. */
export function LeadTimeline({ lead }: { lead: LeadRecord }): ReactElement {
  const { t } = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const items = buildTimeline(lead);
  const visibleItems = isExpanded ? items : items.slice(0, COLLAPSED_ROW_COUNT);
  return (
    <>
      <SectionHeader title={t("leadDetail.progress")} end={<LeadStatusBadge lead={lead} />} />
      <RowGroup>
        {lead.nextFollowUpDate && <NextFollowUpRow dueDate={lead.nextFollowUpDate} />}
        {visibleItems.map((item) =>
          "mode" in item ? (
            <FollowUpRow key={item.id} followUp={item} />
          ) : (
            <EventRow key={item.id} event={item} />
          ),
        )}
        {visibleItems.length < items.length && (
          <TextButton
            icon="chevron-down"
            label={t("common.viewAll")}
            onPress={() => setIsExpanded(true)}
            style={styles.expandButton}
          />
        )}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  expandButton: { justifyContent: "center" },
});
