import { zodResolver } from "@hookform/resolvers/zod";
import type { ReactElement } from "react";
import { FormProvider, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";

import {
  type Registration,
  type RegistrationReviewInput,
  useGetRegistrationQuery,
  useReviewRegistrationMutation,
} from "../../api/generated";
import { AssignmentFields } from "../../components/admin/AssignmentFields";
import { LiveFormLoader } from "../../components/forms/LiveFormLoader";
import { Button } from "../../components/common/Button";
import { Screen } from "../../components/common/Screen";
import { ScreenScrollView } from "../../components/common/ScreenScrollView";
import { ConnectionNotice } from "../../components/feedback/ConnectionNotice";
import { Notice } from "../../components/feedback/Notice";
import { FormScreen } from "../../components/forms/FormScreen";
import { ReasonSheet } from "../../components/forms/ReasonSheet";
import { ShopDetails, ShopDetailsSkeleton } from "../../components/registration/ShopDetails";
import { useResource } from "../../hooks/sync/useResource";
import { useLeaveAfterSave } from "../../hooks/useLeaveAfterSave";
import { useSheet } from "../../hooks/useSheet";
import { useShowSuccess } from "../../hooks/useShowSuccess";
import type { RootScreenProps } from "../../navigation/types";
import { assignmentSchema } from "../../utils/admin/assignment";
import { getRecordFieldName } from "../../utils/admin/namedRecord";
import { showFormError } from "../../utils/errorMessages";

interface RegistrationProps {
  registration: Registration;
}

export function RegistrationReviewScreen({
  route,
}: RootScreenProps<"RegistrationReview">): ReactElement {
  const { t } = useTranslation();
  const resource = useResource(useGetRegistrationQuery(route.params));
  return (
    <LiveFormLoader
      title={t("registrationReview.title")}
      resource={resource}
      headerSkeleton={<ShopDetailsSkeleton />}
    >
      {(registration) =>
        registration.status === "pending" ? (
          <ReviewForm registration={registration} />
        ) : (
          <ReviewedRegistration registration={registration} />
        )
      }
    </LiveFormLoader>
  );
}

function ReviewForm({ registration }: RegistrationProps): ReactElement {
  const { t } = useTranslation();
  const leaveAfterSave = useLeaveAfterSave();
  const showSuccess = useShowSuccess();
  const [reviewRegistration] = useReviewRegistrationMutation();
  const [reasonSheet, openReasonSheet] = useSheet();
  const form = useForm({
    resolver: zodResolver(assignmentSchema),
    defaultValues: { territory: null, teamLeader: null },
  });

  async function submitReview(review: RegistrationReviewInput): Promise<void> {
    await reviewRegistration({
      registrationId: registration.id,
      registrationReviewInput: review,
    }).unwrap();
    const isApproved = review.decision === "approve";
    showSuccess(isApproved ? t("registrationReview.approved") : t("registration.rejectedTitle"));
    leaveAfterSave();
  }

  const submitApproval = form.handleSubmit(({ territory, teamLeader }) =>
    submitReview({
      decision: "approve",
      territoryId: territory?.id,
      teamLeaderId: teamLeader?.id,
    }).catch((error) => showFormError(form, error, getRecordFieldName)),
  );

  return (
    <FormScreen
      title={t("registrationReview.title")}
      form={form}
      actions={[
        <Button
          key="reject"
          label={t("common.reject")}
          variant="outlined"
          onPress={openReasonSheet}
        />,
        <Button
          key="approve"
          label={t("common.approve")}
          icon="checkmark"
          tone="success"
          onPress={submitApproval}
        />,
      ]}
    >
      <ConnectionNotice />
      <ShopDetails shop={registration} phone={registration.phone} hasCallButtons />
      <FormProvider {...form}>
        <AssignmentFields />
      </FormProvider>
      <ReasonSheet
        {...reasonSheet}
        title={t("registrationReview.rejectTitle")}
        subtitle={registration.shopName}
        presets={t("registrationReview.reasons", { returnObjects: true })}
        confirmLabel={t("registrationReview.rejectTitle")}
        onConfirm={(reason) => submitReview({ decision: "reject", reason })}
      />
    </FormScreen>
  );
}

function ReviewedRegistration({ registration }: RegistrationProps): ReactElement {
  const { t } = useTranslation();
  const { status } = registration;
  return (
    <Screen title={t("registrationReview.title")}>
      <ScreenScrollView>
        {status === "rejected" && (
          <Notice
            tone="primary"
            icon="close-circle"
            title={t("registration.rejectedTitle")}
            message={registration.rejectionReason}
          />
        )}
        {status === "active" && (
          <Notice tone="success" icon="checkmark-circle" title={t("registrationReview.approved")} />
        )}
        {status === "inactive" && <Notice tone="neutral" icon="ban" title={t("errors.inactive")} />}
        <ShopDetails shop={registration} phone={registration.phone} hasCallButtons />
      </ScreenScrollView>
    </Screen>
  );
}
