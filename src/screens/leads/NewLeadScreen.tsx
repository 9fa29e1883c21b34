import { StackActions } from "@react-navigation/native";
import { type ReactElement, useState } from "react";

import { NewLeadForm } from "../../components/leads/form/NewLeadForm";
import { useOutboxEntry } from "../../hooks/sync/useOutboxEntry";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import type { RootScreenProps } from "../../navigation/types";

export function NewLeadScreen({ route }: RootScreenProps<"NewLead">): ReactElement {
  const leaveAfterSave = useLeaveAfterSave();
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
        leaveAfterSave(failedEntry ? undefined : StackActions.replace("LeadDetail", { leadId }))
      }
    />
  );
}
