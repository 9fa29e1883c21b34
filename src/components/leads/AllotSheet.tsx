import { type ReactElement, type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";

import {
  type LeadSummary,
  type TeamDealer,
  useAllotLeadMutation,
  useListTeamDealersQuery,
} from "../../api/generated";
import { useResource } from "../../hooks/sync/useResource";
import { useShowSuccess } from "../../hooks/useShowSuccess";
import { getErrorMessage } from "../../utils/errorMessages";
import { formatLeadTitle, joinCaption } from "../../utils/leads/leadSummary";
import { Button } from "../common/Button";
import { Icon } from "../common/Icon";
import { Sheet } from "../common/Sheet";
import { EmptyState } from "../feedback/EmptyState";
import { ErrorState } from "../feedback/ErrorState";
import { RowCardSkeleton } from "../feedback/RowCardSkeleton";
import { SkeletonGroup } from "../feedback/Skeleton";
import { FieldError } from "../forms/FieldError";
import { OptionCard } from "../forms/OptionCard";

interface Props {
  lead: LeadSummary;
  onClose: () => void;
}

/** Lists the dealers mapped to this team leader. Open while mounted. */
export function AllotSheet({ lead, onClose }: Props): ReactElement {
  const { t } = useTranslation();
  const showSuccess = useShowSuccess();
  const dealerList = useResource(
    useListTeamDealersQuery(undefined, { refetchOnMountOrArgChange: true }),
  );
  const [allotLead, { error: allotmentError }] = useAllotLeadMutation();
  const [selectedId, setSelectedId] = useState(lead.dealerId);
  const dealers = dealerList.data?.items;
  const newDealer = dealers?.find(({ id }) => id === selectedId && id !== lead.dealerId);

  async function allotToDealer({ id, name }: TeamDealer): Promise<void> {
    const { error } = await allotLead({ leadId: lead.id, allotmentInput: { dealerId: id } });
    if (error) return;
    showSuccess(t("leadEvents.allotted", { dealer: name }));
    onClose();
  }

  function renderDealers(): ReactNode {
    if (!dealers && dealerList.error) {
      return <ErrorState error={dealerList.error} onRetry={dealerList.refetch} />;
    }
    if (!dealers) {
      return (
        <SkeletonGroup>
          <RowCardSkeleton />
          <RowCardSkeleton />
        </SkeletonGroup>
      );
    }
    if (dealers.length === 0) {
      return (
        <EmptyState
          icon="storefront-outline"
          title={t("allotment.emptyTitle")}
          message={t("allotment.emptyMessage")}
        />
      );
    }
    return dealers.map(({ id, name, openLeadCount }) => (
      <OptionCard
        key={id}
        title={name}
        subtitle={joinCaption(
          id === lead.dealerId && t("allotment.current"),
          t("allotment.openLeads", { count: openLeadCount }),
        )}
        start={<Icon name="storefront-outline" size={24} />}
        isSelected={id === selectedId}
        onPress={() => setSelectedId(id)}
      />
    ));
  }

  const footer = (
    <>
      {allotmentError && <FieldError message={getErrorMessage(allotmentError)} />}
      <Button
        label={
          newDealer
            ? t("allotment.confirm", { dealer: newDealer.name })
            : t("allotment.chooseDealer")
        }
        isDisabled={!newDealer}
        onPress={() => newDealer && allotToDealer(newDealer)}
      />
    </>
  );
  return (
    <Sheet
      isOpen
      onClose={onClose}
      title={t("allotment.title")}
      subtitle={formatLeadTitle(lead)}
      footer={dealers?.length ? footer : undefined}
    >
      {renderDealers()}
    </Sheet>
  );
}
