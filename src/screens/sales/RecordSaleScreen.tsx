import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";

import { FormLoader } from "../../components/leads/form/FormLoader";
import { SaleForm } from "../../components/sales/SaleForm";
import { useLeadDetail } from "../../hooks/sync/useLeadDetail";
import { useOutboxEntry } from "../../hooks/sync/useOutboxEntry";
import { useSaleDetail } from "../../hooks/sync/useSaleDetail";
import type { RootScreenProps } from "../../navigation/types";
import type { OutboxEntry } from "../../sync/outboxEntry";
import { createEmptySaleValues, toSaleFormValues } from "../../utils/sales/saleFormValues";

export function RecordSaleScreen({ route }: RootScreenProps<"RecordSale">): ReactElement {
  const { leadId, entryId, replacesSaleId } = route.params;
  // Read once: the entry changes or leaves the outbox while the form is still mounted.
  const [entry] = useState(useOutboxEntry(entryId));
  if (entry?.kind === "sale") return <FailedSaleForm entry={entry} />;
  if (replacesSaleId) return <RejectedSaleForm saleId={replacesSaleId} />;
  return <NewSaleForm leadId={leadId} />;
}

function NewSaleForm({ leadId }: { leadId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("saleForm.title")} resource={useLeadDetail(leadId)}>
      {(lead) => (
        <SaleForm
          lead={lead}
          pointsPerTyre={lead.pointsPerTyre}
          initialValues={createEmptySaleValues()}
        />
      )}
    </FormLoader>
  );
}

function RejectedSaleForm({ saleId }: { saleId: string }): ReactElement {
  const { t } = useTranslation();
  return (
    <FormLoader title={t("saleForm.title")} resource={useSaleDetail(saleId)}>
      {(sale) => (
        <SaleForm
          lead={{ ...sale, id: sale.leadId }}
          pointsPerTyre={sale.pointsPerTyre}
          initialValues={toSaleFormValues(sale)}
          replacesSaleId={sale.id}
          rejectReason={sale.rejectReason}
        />
      )}
    </FormLoader>
  );
}

function FailedSaleForm({ entry }: { entry: OutboxEntry<"sale"> }): ReactElement {
  const { data: lead } = useLeadDetail(entry.lead.id);
  return (
    <SaleForm
      lead={entry.lead}
      pointsPerTyre={lead?.pointsPerTyre ?? 0}
      initialValues={toSaleFormValues(entry.input, entry.error)}
      entry={entry}
      replacesSaleId={entry.input.replacesSaleId}
    />
  );
}
