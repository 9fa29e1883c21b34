import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { spacing } from "../../../constants/theme";
import { useServices } from "../../../hooks/useServices";
import type { LeadRecord } from "../../../sync/records";
import { embedLeftToRight, formatPhone } from "../../../utils/formatValues";
import { getVehicleName, joinCaption } from "../../../utils/leads/leadSummary";
import { showToast } from "../../../utils/toasts";
import { AppText } from "../../common/AppText";
import { Card } from "../../common/Card";
import { IconButton } from "../../common/IconButton";
import { NumberPlate } from "../../common/NumberPlate";
import { Notice } from "../../feedback/Notice";
import { LeadCallButton } from "../LeadCallButton";
import { ConditionBadges } from "./ConditionBadges";

/** A longer name takes a smaller type size, so that it wraps between words beside the buttons. */
const MAX_LARGE_NAME_LENGTH = 16;

export function CustomerCard({ lead }: { lead: LeadRecord }): ReactElement {
  const { t } = useTranslation();
  const { device } = useServices();
  const { customerName, customerPhone, regNumber, tyreSize, notes } = lead;

  function openSmsComposer(): void {
    device
      .openSmsComposer(customerPhone)
      .catch(() =>
        showToast("error", t("common.cannotContact", { phone: formatPhone(customerPhone) })),
      );
  }

  return (
    <Card>
      <View style={styles.contactRow}>
        <View style={styles.contact}>
          <AppText
            role="heading"
            variant={customerName.length > MAX_LARGE_NAME_LENGTH ? "heading" : "title"}
          >
            {customerName}
          </AppText>
          {customerPhone ? (
            <AppText variant="caption" selectable>
              {formatPhone(customerPhone)}
            </AppText>
          ) : null}
        </View>
        {customerPhone ? (
          <IconButton
            icon="chatbubble"
            tone="info"
            label={t("leadDetail.sendSms", { name: customerName })}
            onPress={openSmsComposer}
          />
        ) : null}
        <LeadCallButton lead={lead} />
      </View>
      <View style={styles.vehicleRow}>
        {regNumber ? <NumberPlate regNumber={regNumber} /> : null}
        <AppText variant="caption">
          {joinCaption(getVehicleName(lead), tyreSize && embedLeftToRight(tyreSize))}
        </AppText>
      </View>
      <ConditionBadges counts={lead.tyreConditionCounts} />
      {notes ? <Notice tone="neutral" icon="document-text-outline" message={notes} /> : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  contactRow: { alignItems: "center", flexDirection: "row", gap: spacing.sm },
  contact: { flex: 1 },
  vehicleRow: { alignItems: "center", flexDirection: "row", flexWrap: "wrap", gap: spacing.sm },
});
