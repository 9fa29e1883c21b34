import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { sizes } from "../../constants/theme";
import type { LeadListItem } from "../../sync/records";
import { formatWorstCondition, getVehicleName } from "../../utils/leads/leadSummary";
import { CaptionRow } from "./CaptionRow";
import { CATEGORY_APPEARANCE } from "./leadAppearance";
import { LeadCallButton } from "./LeadCallButton";
import { LeadCardBadge } from "./list/LeadCardBadge";
import { LeadCardDealerRow } from "./list/LeadCardDealerRow";
import { PhotoCard } from "./PhotoCard";

interface Props {
  lead: LeadListItem;
  /** Adds an Allot button to a lead that this user may allot. */
  onAllot?: (lead: LeadListItem) => void;
}

export const LeadCard = memo(function LeadCard({ lead, onAllot }: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isAllottable = onAllot && lead.allowedActions.includes("allot");
  return (
    <PhotoCard
      record={lead}
      tag={{ ...CATEGORY_APPEARANCE[lead.category], label: t(`categories.${lead.category}`) }}
      onPress={() => navigation.navigate("LeadDetail", { leadId: lead.id })}
      cornerButton={<LeadCallButton lead={lead} />}
      footer={
        isAllottable && (
          <LeadCardDealerRow dealerName={lead.dealerName} onAllot={() => onAllot(lead)} />
        )
      }
    >
      <View style={styles.besideCallButton}>
        <CaptionRow
          parts={[getVehicleName(lead), formatWorstCondition(lead.tyreConditionCounts)]}
        />
        <LeadCardBadge lead={lead} />
      </View>
    </PhotoCard>
  );
});

const styles = StyleSheet.create({
  besideCallButton: { gap: 2, minHeight: sizes.touchTarget, paddingEnd: sizes.touchTarget },
});
