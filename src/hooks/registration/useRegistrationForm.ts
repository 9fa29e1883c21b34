import { zodResolver } from "@hookform/resolvers/zod";
import { useEffect } from "react";
import { useForm, type UseFormReturn } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { type ApiError, toApiError } from "../../api/apiError";
import { useUploadAttachmentMutation } from "../../api/fileApi";
import {
  type RegistrationInput,
  useResubmitRegistrationMutation,
  useSubmitRegistrationMutation,
} from "../../api/generated";
import { useAppDispatch, useAppSelector } from "../../store/hooks";
import { accountReceived, selectAccount } from "../../store/sessionSlice";
import { completeSignIn } from "../../store/sessionThunks";
import type { Attachment } from "../../types/attachment";
import { getErrorMessage, showFormError } from "../../utils/errorMessages";
import {
  getRegistrationFieldName,
  type RegistrationFormValues,
  registrationSchema,
  toRegistrationFormValues,
  type ValidRegistration,
} from "../../utils/registration/registrationForm";
import { useDraft } from "../sync/useDraft";
import { useLanguageCode } from "../useLanguageCode";
import { useLeaveAfterSave } from "../useLeaveAfterSave";
import { useShowSuccess } from "../useShowSuccess";

/** Upload errors that a new photo resolves. They name no field of the registration. */
const UPLOAD_ERROR_CODES: ApiError["code"][] = [
  "file_missing",
  "corrupt_image",
  "unsupported_file_type",
];

interface RegistrationForm {
  form: UseFormReturn<RegistrationFormValues, unknown, ValidRegistration>;
  submitForm: () => Promise<void>;
  isDraftSaved: boolean;
  isResubmission: boolean;
}

export function useRegistrationForm(): RegistrationForm {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const leaveAfterSave = useLeaveAfterSave();
  const showSuccess = useShowSuccess();
  const languageCode = useLanguageCode();
  const account = useAppSelector(selectAccount);
  const [uploadAttachment] = useUploadAttachmentMutation();
  const [submitRegistration] = useSubmitRegistrationMutation();
  const [resubmitRegistration] = useResubmitRegistrationMutation();
  const { initialValues, saveDraft, clearDraft, isSaved } =
    useDraft<RegistrationFormValues>("registration");
  const form = useForm({
    resolver: zodResolver(registrationSchema),
    defaultValues: initialValues ?? toRegistrationFormValues(account?.shop ?? null),
  });
  const isResubmission = account !== null;

  useEffect(
    () =>
      form.subscribe({ formState: { values: true }, callback: ({ values }) => saveDraft(values) }),
    [form, saveDraft],
  );

  /** Stores the URL in the form, so that a retry does not upload the photo again. */
  async function uploadPhoto(photo: Attachment): Promise<string> {
    const url = await uploadAttachment(photo).unwrap();
    form.setValue("photo", { ...photo, url });
    return url;
  }

  async function sendRegistration(registrationInput: RegistrationInput): Promise<void> {
    if (isResubmission) {
      dispatch(accountReceived(await resubmitRegistration({ registrationInput }).unwrap()));
      leaveAfterSave();
    } else {
      await dispatch(completeSignIn(await submitRegistration({ registrationInput }).unwrap()));
    }
  }

  async function saveRegistration({ photo, location, ...shop }: ValidRegistration): Promise<void> {
    try {
      const photoUrl = await uploadPhoto(photo);
      await sendRegistration({ ...shop, ...location, photoUrl, languageCode });
      clearDraft();
      showSuccess(t("registration.sent"));
    } catch (error) {
      if (UPLOAD_ERROR_CODES.includes(toApiError(error).code)) {
        form.setError("photo", { message: getErrorMessage(error) });
      } else {
        showFormError(form, error, getRegistrationFieldName);
      }
    }
  }

  return {
    form,
    submitForm: form.handleSubmit(saveRegistration),
    isDraftSaved: isSaved,
    isResubmission,
  };
}
