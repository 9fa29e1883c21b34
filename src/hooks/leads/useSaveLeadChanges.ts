import { toApiError } from "../../api/apiError";
import { useUploadAttachmentMutation } from "../../api/fileApi";
import { type LeadChanges, useUpdateLeadMutation } from "../../api/generated";
import type { LeadRecord } from "../../sync/records";
import type { Attachment } from "../../types/attachment";
import { getChangedFields, type LeadFormOutput } from "../../utils/leads/leadForm";

/** The returned function sends only the fields that differ from `lead`, a new photo first. */
export function useSaveLeadChanges(lead: LeadRecord): (edited: LeadFormOutput) => Promise<void> {
  const [uploadAttachment] = useUploadAttachmentMutation();
  const [updateLead] = useUpdateLeadMutation();

  async function uploadPhoto(photo: Attachment): Promise<string> {
    try {
      return await uploadAttachment(photo).unwrap();
    } catch (cause) {
      const error = toApiError(cause);
      throw { ...error, params: { ...error.params, field: "vehiclePhotoUrl" } };
    }
  }

  return async (edited) => {
    const { vehiclePhoto, ...fields } = getChangedFields(lead, edited);
    const leadChanges: LeadChanges = vehiclePhoto
      ? { ...fields, vehiclePhotoUrl: await uploadPhoto(vehiclePhoto) }
      : fields;
    if (Object.keys(leadChanges).length === 0) return;
    await updateLead({ leadId: lead.id, leadChanges }).unwrap();
  };
}
