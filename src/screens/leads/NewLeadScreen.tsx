import { type ReactElement, useState } from "react";

import { NewLeadForm } from "../../components/leads/form/NewLeadForm";
import { useOutboxEntry } from "../../hooks/sync/useOutboxEntry";
import type { RootScreenProps } from "../../navigation/types";

export function NewLeadScreen({ navigation, route }: RootScreenProps<"NewLead">): ReactElement {
  // Read once: saving replaces the entry while the form is still mounted.
  const [entry] = useState(useOutboxEntry(route.params?.entryId));
  const [formKey, setFormKey] = useState(0);
  const failedEntry = entry?.kind === "lead" ? entry : undefined;
  return (
    <NewLeadForm
      key={formKey}
      failedEntry={failedEntry}
      onDraftCleared={() => setFormKey(formKey + 1)}
      onSaved={(leadId) =>
        failedEntry ? navigation.goBack() : navigation.replace("LeadDetail", { leadId })
      }
    />
  );
}
