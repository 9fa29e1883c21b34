import type { ReactElement } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { Button } from "../../components/common/Button";
import { SectionHeader } from "../../components/common/SectionHeader";
import { ConfirmSheet } from "../../components/feedback/ConfirmSheet";
import { ConnectionNotice } from "../../components/feedback/ConnectionNotice";
import { FormScreen } from "../../components/forms/FormScreen";
import { FormTextField } from "../../components/forms/FormTextField";
import { PHONE_FIELD_PROPS } from "../../components/forms/TextField";
import { PhotoField } from "../../components/media/PhotoField";
import { LocationField } from "../../components/registration/LocationField";
import { RejectionNotice } from "../../components/registration/RejectionNotice";
import { useRegistrationForm } from "../../hooks/registration/useRegistrationForm";
import { useSheet } from "../../hooks/useSheet";
import { useAppDispatch } from "../../store/hooks";
import { signOut } from "../../store/sessionThunks";

export function RegistrationScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const { form, submitForm, isDraftSaved, isResubmission } = useRegistrationForm();
  const location = useController({ control: form.control, name: "location" });
  const photo = useController({ control: form.control, name: "photo" });
  const [signOutSheet, openSignOutSheet] = useSheet();
  return (
    <FormScreen
      title={t("registration.title")}
      caption={isDraftSaved ? t("common.draftSaved") : undefined}
      onBack={isResubmission ? undefined : openSignOutSheet}
      form={form}
      actions={<Button label={t("registration.submit")} onPress={submitForm} />}
    >
      <ConnectionNotice message={t("registration.offlineMessage")} />
      <RejectionNotice />
      <SectionHeader title={t("shop.details")} />
      <FormTextField
        form={form}
        name="shopName"
        nextName="ownerName"
        label={t("shop.name")}
        autoCapitalize="words"
      />
      <FormTextField
        form={form}
        name="ownerName"
        nextName="address"
        label={t("shop.ownerName")}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        form={form}
        name="address"
        label={t("shop.address")}
        autoCapitalize="words"
        multiline
      />
      <FormTextField
        form={form}
        name="pincode"
        nextName="secondaryPhone"
        label={t("shop.pincode")}
        autoComplete="postal-code"
        inputMode="numeric"
        isLeftToRight
      />
      <FormTextField
        {...PHONE_FIELD_PROPS}
        form={form}
        name="secondaryPhone"
        label={t("shop.secondaryPhone")}
        placeholder={t("common.optional")}
      />
      <SectionHeader title={t("shop.location")} />
      <LocationField
        value={location.field.value}
        error={location.fieldState.error?.message}
        onChange={location.field.onChange}
      />
      <SectionHeader title={t("photoSubjects.shop.title")} />
      <PhotoField
        subject="shop"
        hint={t("photoSubjects.shop.hint")}
        value={photo.field.value}
        error={photo.fieldState.error?.message}
        onChange={photo.field.onChange}
      />
      <ConfirmSheet
        {...signOutSheet}
        title={t("signOut.title")}
        message={t("signOut.message")}
        confirmLabel={t("accountDisabled.backToSignIn")}
        onConfirm={() => dispatch(signOut())}
      />
    </FormScreen>
  );
}
