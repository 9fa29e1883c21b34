import { useNavigation } from "@react-navigation/native";
import { memo, type ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { Registration } from "../../api/generated";
import { radii, spacing } from "../../constants/theme";
import { STATUS_APPEARANCES } from "../../utils/admin/userAppearance";
import { toServerAttachment } from "../../utils/attachments";
import { formatAge } from "../../utils/formatDates";
import { joinCaption } from "../../utils/leads/leadSummary";
import { AppText } from "../common/AppText";
import { Badge } from "../common/Badge";
import { BadgeRow } from "../common/BadgeRow";
import { Card } from "../common/Card";
import { Skeleton } from "../feedback/Skeleton";
import { AttachmentImage } from "../media/AttachmentImage";
import { UserStatusBadge } from "./UserStatusBadge";

const PHOTO_SIZE = 88;

interface Props {
  registration: Registration;
}

export const RegistrationCard = memo(function RegistrationCard({
  registration,
}: Props): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { id: registrationId, status } = registration;
  return (
    <Card
      onPress={() => navigation.navigate("RegistrationReview", { registrationId })}
      style={styles.card}
    >
      <AttachmentImage
        attachment={toServerAttachment(registration.photoUrl)}
        variant="thumbnail"
        placeholderIcon="storefront"
        style={styles.photo}
      />
      <View style={styles.details}>
        <AppText variant="emphasis">{registration.shopName}</AppText>
        <AppText variant="caption">{registration.ownerName}</AppText>
        <AppText variant="small" numberOfLines={3}>
          {registration.address} {registration.pincode}
        </AppText>
        <BadgeRow>
          {status === "pending" ? (
            <Badge
              {...STATUS_APPEARANCES.pending}
              label={joinCaption(t("userStatuses.pending"), formatAge(registration.submittedAt))}
            />
          ) : (
            <UserStatusBadge status={status} />
          )}
        </BadgeRow>
      </View>
    </Card>
  );
});

export function RegistrationCardSkeleton(): ReactElement {
  return (
    <Card style={styles.card}>
      <Skeleton width={PHOTO_SIZE} height={PHOTO_SIZE} />
      <View style={[styles.details, styles.skeletonLines]}>
        <Skeleton width="80%" height={16} />
        <Skeleton width="55%" />
        <Skeleton width="90%" height={12} />
        <Skeleton width="40%" height={18} />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: "center", flexDirection: "row", gap: 0, padding: spacing.md },
  photo: {
    alignSelf: "stretch",
    borderRadius: radii.control,
    minHeight: PHOTO_SIZE,
    width: PHOTO_SIZE,
  },
  details: { flex: 1, paddingStart: spacing.md },
  skeletonLines: { gap: spacing.sm },
});
