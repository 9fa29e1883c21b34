import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { type DealerMappingDetail, useUpdateDealerMappingMutation } from "../../api/generated";
import { useDealerMappingPagesInfiniteQuery } from "../../api/pagedApi";
import { MappedDealerCard } from "../../components/admin/MappedDealerCard";
import { UserPickerSheet } from "../../components/admin/UserPickerSheet";
import { ActionBar } from "../../components/common/ActionBar";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { SectionHeader } from "../../components/common/SectionHeader";
import { ConfirmSheet } from "../../components/feedback/ConfirmSheet";
import { EmptyState } from "../../components/feedback/EmptyState";
import { PagedListView } from "../../components/feedback/PagedListView";
import { RowCardSkeleton } from "../../components/feedback/RowCardSkeleton";
import { useMapDealer } from "../../hooks/admin/useMapDealer";
import { useOnlineList } from "../../hooks/useOnlineList";
import { usePagedList } from "../../hooks/sync/usePagedList";
import { useSheet } from "../../hooks/useSheet";
import { useShowSuccess } from "../../hooks/useShowSuccess";
import type { RootScreenProps } from "../../navigation/types";

export function MappedDealersScreen({ route }: RootScreenProps<"MappedDealers">): ReactElement {
  const { t } = useTranslation();
  const showSuccess = useShowSuccess();
  const { id: teamLeaderId, name: teamLeaderName } = route.params.teamLeader;
  const query = useDealerMappingPagesInfiniteQuery({ teamLeaderId, active: true });
  const list = useOnlineList(usePagedList(query));
  const [picker, openPicker] = useSheet();
  const [mapDealer, isMappingPending] = useMapDealer();
  const [updateMapping] = useUpdateDealerMappingMutation();
  const [mappingToRemove, setMappingToRemove] = useState<DealerMappingDetail | null>(null);

  async function removeMapping(mappingId: string): Promise<void> {
    await updateMapping({ mappingId, dealerMappingChanges: { active: false } }).unwrap();
    showSuccess(t("common.saved"));
  }

  return (
    <Screen title={teamLeaderName}>
      <PagedListView
        list={list}
        renderItem={({ item }) => <MappedDealerCard mapping={item} onRemove={setMappingToRemove} />}
        skeleton={<RowCardSkeleton />}
        header={<SectionHeader title={t("dealerMapping.title")} />}
        emptyState={
          <EmptyState
            icon="git-network-outline"
            title={t("dealerMapping.noDealers")}
            message={t("dealerMapping.hint")}
          />
        }
      />
      <ActionBar>
        <Button
          label={t("dealerMapping.map")}
          icon="add"
          isBusy={isMappingPending}
          onPress={openPicker}
        />
      </ActionBar>
      <UserPickerSheet
        {...picker}
        title={t("dealerMapping.map")}
        filters={{ role: "dealer", status: "active" }}
        excludedIds={list.data?.map(({ dealerId }) => dealerId)}
        onSelect={(dealer) => mapDealer({ dealerId: dealer.id, teamLeaderId })}
      />
      {mappingToRemove && (
        <ConfirmSheet
          isOpen
          onClose={() => setMappingToRemove(null)}
          title={t("dealerMapping.unmapDealer", { name: mappingToRemove.dealerName })}
          message={t("dealerMapping.unmapMessage", { name: teamLeaderName })}
          confirmLabel={t("dealerMapping.unmap")}
          onConfirm={() => removeMapping(mappingToRemove.id)}
        />
      )}
    </Screen>
  );
}
