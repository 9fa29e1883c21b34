import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import type { UserChanges, UserDetail } from "../../api/generated";
import { radii, spacing, tones } from "../../constants/theme";
import { useSheet } from "../../hooks/useSheet";
import type { NamedRecord } from "../../utils/admin/namedRecord";
import { describeConsequences, isSuccessorRequired } from "../../utils/admin/userConsequences";
import { AppText } from "../common/AppText";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { WrapRow } from "../common/WrapRow";
import { SelectField } from "../forms/SelectField";
import { UserPickerSheet } from "./UserPickerSheet";

interface Props {
  user: UserDetail;
  changes: UserChanges;
  onConfirm: (changes: UserChanges) => Promise<void>;
  onClose: () => void;
}

/** States the consequences of `changes` and, for a team leader with experts, asks for a successor. */
export function UserChangeSheet({ user, changes, onConfirm, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const [picker, openPicker] = useSheet();
  const [successor, setSuccessor] = useState<NamedRecord>();
  const [isSubmitted, setIsSubmitted] = useState(false);
  const hasSuccessorField = isSuccessorRequired(user, changes);
  const isSuccessorMissing = hasSuccessorField && !successor;

  function getConfirmLabel(): string {
    if (!changes.status) return t("users.confirm");
    return changes.status === "active" ? t("users.reactivate") : t("users.deactivate");
  }

  async function confirmChanges(): Promise<void> {
    setIsSubmitted(true);
    if (isSuccessorMissing) return;
    await onConfirm({ ...changes, successorId: successor?.id });
    onClose();
  }

  if (picker.isOpen) {
    return (
      <UserPickerSheet
        {...picker}
        title={t("users.successor")}
        filters={{ role: "team_leader", status: "active" }}
        excludedIds={[user.id]}
        selectedId={successor?.id}
        onSelect={setSuccessor}
      />
    );
  }
  return (
    <Sheet isOpen onClose={onClose} title={t("users.confirmTitle")} subtitle={user.name}>
      <View style={styles.consequences}>
        {describeConsequences(user, changes).map((sentence) => (
          <View key={sentence} style={styles.consequence}>
            <Icon name="alert-circle" size={20} tone="warning" />
            <AppText variant="label">{sentence}</AppText>
          </View>
        ))}
      </View>
      {hasSuccessorField && (
        <SelectField
          label={t("users.successor")}
          value={successor?.name}
          error={isSubmitted && isSuccessorMissing ? t("errors.invalid_team_leader") : undefined}
          onPress={openPicker}
        />
      )}
      <WrapRow>
        <Button label={t("common.cancel")} variant="outlined" tone="neutral" onPress={onClose} />
        <Button label={getConfirmLabel()} onPress={confirmChanges} />
      </WrapRow>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  consequences: {
    backgroundColor: tones.warning.tint,
    borderRadius: radii.card,
    gap: spacing.md,
    padding: spacing.md,
  },
  consequence: { flexDirection: "row", gap: spacing.sm },
});
