import { FlashList } from "@shopify/flash-list";
import type { ReactElement } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { NETWORK_ERROR } from "../../api/apiError";
import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { EmptyState } from "../../components/feedback/EmptyState";
import { ListCell } from "../../components/feedback/ListCell";
import { Notice } from "../../components/feedback/Notice";
import { OutboxEntryCard } from "../../components/sync/OutboxEntryCard";
import { spacing } from "../../constants/theme";
import { useIsOnline } from "../../hooks/sync/useIsOnline";
import type { RootScreenProps } from "../../navigation/types";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { selectOutboxEntries } from "../../store/outboxSlice";
import { selectIsSending, syncRequested } from "../../store/outboxStatusSlice";
import type { OutboxEntry } from "../../sync/outboxEntry";
import { showErrorToast } from "../../utils/errorMessages";

export function OutboxScreen({ navigation }: RootScreenProps<"Outbox">): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const entries = useAppSelector(selectOutboxEntries);
  const isSending = useAppSelector(selectIsSending);
  const isOnline = useIsOnline();

  function openRecord({ id, kind, lead }: OutboxEntry): void {
    if (kind === "sale") navigation.navigate("SaleDetail", { saleId: id });
    else navigation.navigate("LeadDetail", { leadId: lead.id });
  }

  function requestSync(): void {
    dispatch(syncRequested());
    if (!isOnline) showErrorToast(NETWORK_ERROR);
  }

  if (entries.length === 0) {
    return (
      <Screen title={t("outbox.waiting")} hasBanner={false}>
        <ScreenScrollView>
          <EmptyState
            icon="cloud-done-outline"
            tone="success"
            title={t("outbox.emptyTitle")}
            message={t("outbox.emptyMessage")}
          />
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <Screen title={t("outbox.waiting")} hasBanner={false}>
      <FlashList
        CellRendererComponent={ListCell}
        // Entries that need the user come first; the rest stay in the order of sending.
        data={[...entries.filter(({ error }) => error), ...entries.filter(({ error }) => !error)]}
        keyExtractor={({ id }) => id}
        contentContainerStyle={styles.content}
        maintainVisibleContentPosition={{ disabled: true }}
        ListHeaderComponent={
          <Notice tone="info" icon="shield-checkmark" message={t("outbox.savedOnPhone")} />
        }
        renderItem={({ item }) => (
          // The key keeps an open discard sheet from being recycled for another entry.
          <View key={item.id} style={styles.row}>
            <OutboxEntryCard entry={item} onOpen={() => openRecord(item)} showsRetryError />
          </View>
        )}
      />
      <ActionBar>
        <Button
          label={t("outbox.syncNow")}
          icon="sync"
          variant="outlined"
          isBusy={isSending}
          onPress={requestSync}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { padding: spacing.lg },
  row: { paddingTop: spacing.md },
});
