import { useNavigation, useRoute } from "@react-navigation/native";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { toast } from "sonner-native";

import { useSheet } from "../../hooks/useSheet";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { entryErrorChanged, selectDependentEntries } from "../../store/outboxSlice";
import { syncRequested } from "../../store/outboxStatusSlice";
import { discardEntry } from "../../store/outboxThunks";
import { isFixable } from "../../sync/entryStatus";
import type { OutboxEntry } from "../../sync/outboxEntry";
import { Button } from "../common/Button";
import { WrapRow } from "../common/WrapRow";
import { ConfirmSheet } from "../feedback/ConfirmSheet";

/** The screen that has nothing left to show once an entry of each kind is discarded. */
const DETAIL_ROUTE_NAMES = { lead: "LeadDetail", sale: "SaleDetail", followUp: null };

/** Discard, and either Fix or Retry, for an entry that could not be sent. */
export function OutboxEntryActions({ entry }: { entry: OutboxEntry }): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const [discardSheet, openDiscardSheet] = useSheet();
  const hasDependents = useAppSelector((state) => selectDependentEntries(state, entry).length > 0);

  function openForm(): void {
    // The failure toast would cover a marked field at the end of the form.
    toast.dismiss();
    const params = { entryId: entry.id, leadId: entry.lead.id };
    if (entry.kind === "lead") navigation.navigate("NewLead", { entryId: entry.id });
    else navigation.navigate(entry.kind === "sale" ? "RecordSale" : "FollowUp", params);
  }

  function retryEntry(): void {
    dispatch(entryErrorChanged({ id: entry.id, error: null }));
    dispatch(syncRequested());
  }

  function confirmDiscard(): void {
    if (route.name === DETAIL_ROUTE_NAMES[entry.kind]) navigation.goBack();
    void dispatch(discardEntry(entry));
  }

  return (
    <>
      <WrapRow>
        <Button label={t("common.discard")} variant="outlined" onPress={openDiscardSheet} />
        {entry.error && isFixable(entry.error) ? (
          <Button label={t("outbox.fix")} onPress={openForm} />
        ) : (
          <Button label={t("common.retry")} onPress={retryEntry} />
        )}
      </WrapRow>
      <ConfirmSheet
        {...discardSheet}
        title={t("outbox.discardTitle")}
        message={t(hasDependents ? "outbox.discardDependentsMessage" : "outbox.discardMessage")}
        confirmLabel={t("common.discard")}
        onConfirm={confirmDiscard}
      />
    </>
  );
}
