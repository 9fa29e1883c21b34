import { baseApi as api } from "./baseApi";
export const addTagTypes = ["health", "auth", "media", "leads"] as const;
const injectedRtkApi = api
  .enhanceEndpoints({
    addTagTypes,
  })
  .injectEndpoints({
    endpoints: (build) => ({
      getHealth: build.query<GetHealthApiResponse, GetHealthApiArg>({
        query: () => ({ url: `/health` }),
        providesTags: ["health"],
      }),
      checkReachability: build.mutation<
        CheckReachabilityApiResponse,
        CheckReachabilityApiArg
      >({
        query: () => ({ url: `/health`, method: "HEAD" }),
        invalidatesTags: ["health"],
      }),
      requestOtp: build.mutation<RequestOtpApiResponse, RequestOtpApiArg>({
        query: (queryArg) => ({
          url: `/auth/otp/request`,
          method: "POST",
          body: queryArg.otpRequest,
        }),
        invalidatesTags: ["auth"],
      }),
      verifyOtp: build.mutation<VerifyOtpApiResponse, VerifyOtpApiArg>({
        query: (queryArg) => ({
          url: `/auth/otp/verify`,
          method: "POST",
          body: queryArg.otpVerification,
        }),
        invalidatesTags: ["auth"],
      }),
      renewToken: build.mutation<RenewTokenApiResponse, RenewTokenApiArg>({
        query: () => ({ url: `/auth/token`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      signOut: build.mutation<SignOutApiResponse, SignOutApiArg>({
        query: () => ({ url: `/auth/sign-out`, method: "POST" }),
        invalidatesTags: ["auth"],
      }),
      uploadMedia: build.mutation<UploadMediaApiResponse, UploadMediaApiArg>({
        query: (queryArg) => ({
          url: `/media`,
          method: "POST",
          body: queryArg.body,
        }),
        invalidatesTags: ["media"],
      }),
      downloadMedia: build.query<DownloadMediaApiResponse, DownloadMediaApiArg>(
        {
          query: (queryArg) => ({
            url: `/media/${queryArg.fileName}`,
            params: {
              variant: queryArg.variant,
            },
          }),
          providesTags: ["media"],
        },
      ),
      listLeads: build.query<ListLeadsApiResponse, ListLeadsApiArg>({
        query: (queryArg) => ({
          url: `/leads`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            status: queryArg.status,
            isClosed: queryArg.isClosed,
            category: queryArg.category,
            from: queryArg["from"],
            to: queryArg.to,
            expertId: queryArg.expertId,
            needsDealer: queryArg.needsDealer,
            followUp: queryArg.followUp,
            sort: queryArg.sort,
          },
        }),
        providesTags: ["leads"],
      }),
      createLead: build.mutation<CreateLeadApiResponse, CreateLeadApiArg>({
        query: (queryArg) => ({
          url: `/leads`,
          method: "POST",
          body: queryArg.leadInput,
        }),
        invalidatesTags: ["leads"],
      }),
      checkDuplicateLead: build.mutation<
        CheckDuplicateLeadApiResponse,
        CheckDuplicateLeadApiArg
      >({
        query: (queryArg) => ({
          url: `/leads/duplicate-check`,
          method: "POST",
          body: queryArg.duplicateCheckInput,
        }),
        invalidatesTags: ["leads"],
      }),
      listLeadVersions: build.query<
        ListLeadVersionsApiResponse,
        ListLeadVersionsApiArg
      >({
        query: () => ({ url: `/leads/versions` }),
        providesTags: ["leads"],
      }),
      listLeadDetails: build.query<
        ListLeadDetailsApiResponse,
        ListLeadDetailsApiArg
      >({
        query: (queryArg) => ({
          url: `/leads/details`,
          params: {
            id: queryArg.id,
          },
        }),
        providesTags: ["leads"],
      }),
      getLead: build.query<GetLeadApiResponse, GetLeadApiArg>({
        query: (queryArg) => ({ url: `/leads/${queryArg.leadId}` }),
        providesTags: ["leads"],
      }),
      updateLead: build.mutation<UpdateLeadApiResponse, UpdateLeadApiArg>({
        query: (queryArg) => ({
          url: `/leads/${queryArg.leadId}`,
          method: "PATCH",
          body: queryArg.leadChanges,
        }),
        invalidatesTags: ["leads"],
      }),
      allotLead: build.mutation<AllotLeadApiResponse, AllotLeadApiArg>({
        query: (queryArg) => ({
          url: `/leads/${queryArg.leadId}/allotment`,
          method: "POST",
          body: queryArg.allotmentInput,
        }),
        invalidatesTags: ["leads"],
      }),
      closeLead: build.mutation<CloseLeadApiResponse, CloseLeadApiArg>({
        query: (queryArg) => ({
          url: `/leads/${queryArg.leadId}/closure`,
          method: "POST",
          body: queryArg.closureInput,
        }),
        invalidatesTags: ["leads"],
      }),
      reopenLead: build.mutation<ReopenLeadApiResponse, ReopenLeadApiArg>({
        query: (queryArg) => ({
          url: `/leads/${queryArg.leadId}/reopening`,
          method: "POST",
        }),
        invalidatesTags: ["leads"],
      }),
      createFollowUp: build.mutation<
        CreateFollowUpApiResponse,
        CreateFollowUpApiArg
      >({
        query: (queryArg) => ({
          url: `/leads/${queryArg.leadId}/followups`,
          method: "POST",
          body: queryArg.followUpInput,
        }),
        invalidatesTags: ["leads"],
      }),
    }),
    overrideExisting: false,
  });
export { injectedRtkApi as generatedApi };
export type GetHealthApiResponse = /** status 200 Successful Response */ Health;
export type GetHealthApiArg = void;
export type CheckReachabilityApiResponse = unknown;
export type CheckReachabilityApiArg = void;
export type RequestOtpApiResponse =
  /** status 200 Successful Response */ OtpRequestResult;
export type RequestOtpApiArg = {
  otpRequest: OtpRequest;
};
export type VerifyOtpApiResponse =
  /** status 200 Successful Response */ SignInResult;
export type VerifyOtpApiArg = {
  otpVerification: OtpVerification;
};
export type RenewTokenApiResponse =
  /** status 200 Successful Response */ RenewedToken;
export type RenewTokenApiArg = void;
export type SignOutApiResponse = unknown;
export type SignOutApiArg = void;
export type UploadMediaApiResponse =
  /** status 201 Successful Response */ UploadResult;
export type UploadMediaApiArg = {
  body: {
    file: Blob;
  };
};
export type DownloadMediaApiResponse =
  /** status 200 Successful Response */ Blob;
export type DownloadMediaApiArg = {
  fileName: string;
  variant?: MediaVariant;
};
export type ListLeadsApiResponse =
  /** status 200 Successful Response */ PageLeadSummary;
export type ListLeadsApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string | null;
  status?: LeadStatus | null;
  isClosed?: boolean | null;
  category?: LeadCategory | null;
  from?: string | null;
  to?: string | null;
  expertId?: string | null;
  needsDealer?: boolean;
  followUp?: FollowUpFilter | null;
  sort?: SortOrder;
};
export type CreateLeadApiResponse =
  /** status 201 Successful Response */ LeadDetail;
export type CreateLeadApiArg = {
  leadInput: LeadInput;
};
export type CheckDuplicateLeadApiResponse =
  /** status 200 Successful Response */ DuplicateCheckResult;
export type CheckDuplicateLeadApiArg = {
  duplicateCheckInput: DuplicateCheckInput;
};
export type ListLeadVersionsApiResponse =
  /** status 200 Successful Response */ LeadVersionList;
export type ListLeadVersionsApiArg = void;
export type ListLeadDetailsApiResponse =
  /** status 200 Successful Response */ LeadDetailList;
export type ListLeadDetailsApiArg = {
  id: string[];
};
export type GetLeadApiResponse =
  /** status 200 Successful Response */ LeadDetail;
export type GetLeadApiArg = {
  leadId: string;
};
export type UpdateLeadApiResponse =
  /** status 200 Successful Response */ LeadDetail;
export type UpdateLeadApiArg = {
  leadId: string;
  leadChanges: LeadChanges;
};
export type AllotLeadApiResponse =
  /** status 200 Successful Response */ LeadDetail;
export type AllotLeadApiArg = {
  leadId: string;
  allotmentInput: AllotmentInput;
};
export type CloseLeadApiResponse =
  /** status 200 Successful Response */ LeadDetail;
export type CloseLeadApiArg = {
  leadId: string;
  closureInput: ClosureInput;
};
export type ReopenLeadApiResponse =
  /** status 200 Successful Response */ LeadDetail;
export type ReopenLeadApiArg = {
  leadId: string;
};
export type CreateFollowUpApiResponse =
  /** status 201 Successful Response */ FollowUp;
export type CreateFollowUpApiArg = {
  leadId: string;
  followUpInput: FollowUpInput;
};
export type Health = {
  status: "ok";
};
export type ErrorCode =
  | "malformed_request"
  | "invalid_token"
  | "inactive"
  | "forbidden"
  | "not_found"
  | "method_not_allowed"
  | "id_conflict"
  | "request_too_large"
  | "internal_error"
  | "service_unavailable"
  | "required"
  | "invalid_value"
  | "out_of_range"
  | "invalid_text"
  | "text_too_long"
  | "invalid_phone"
  | "invalid_pincode"
  | "invalid_date"
  | "invalid_date_range"
  | "invalid_month"
  | "invalid_cursor"
  | "invalid_otp"
  | "otp_incorrect"
  | "otp_expired"
  | "otp_locked"
  | "otp_resend_too_soon"
  | "otp_resend_limit"
  | "rate_limited"
  | "sms_unavailable"
  | "file_too_large"
  | "image_too_large"
  | "unsupported_file_type"
  | "corrupt_image"
  | "media_not_found"
  | "photo_required"
  | "upload_quota_exceeded"
  | "lead_reallotted"
  | "lead_closed"
  | "lead_not_lost"
  | "invalid_reg_number"
  | "invalid_tyre_positions"
  | "dealer_not_mapped"
  | "sale_already_submitted"
  | "sale_already_reviewed"
  | "sale_not_reversible"
  | "sale_already_reversed"
  | "invalid_serial"
  | "repeated_serial"
  | "duplicate_serial"
  | "tyre_proof_required"
  | "tyre_count_mismatch"
  | "invalid_quantity"
  | "too_many_photos"
  | "invalid_amount"
  | "invoice_date_in_future"
  | "invalid_replaced_sale"
  | "duplicate_phone"
  | "duplicate_territory_name"
  | "last_admin"
  | "expert_has_pending_sale"
  | "already_registered"
  | "registration_already_reviewed"
  | "registration_not_approved"
  | "successor_required"
  | "invalid_team_leader"
  | "invalid_dealer"
  | "invalid_territory"
  | "location_inaccurate";
export type ErrorResponse = {
  code: ErrorCode;
  message: string;
  params: {
    [key: string]: string | number;
  };
};
export type OtpRequestResult = {
  resendAfterSeconds: number;
  remainingResendCount: number;
};
export type OtpRequest = {
  phone: string;
};
export type Role = "expert" | "team_leader" | "dealer" | "admin";
export type SessionStatus = "unregistered" | "pending" | "active" | "rejected";
export type SignInResult = {
  token: string;
  role: Role | null;
  status: SessionStatus;
};
export type OtpVerification = {
  phone: string;
  code: string;
};
export type RenewedToken = {
  token: string;
};
export type UploadResult = {
  url: string;
};
export type MediaVariant = "original" | "thumbnail" | "preview";
export type VehicleType =
  "two_wheeler" | "three_wheeler" | "car" | "lcv" | "truck" | "tractor";
export type TyreConditionCounts = {
  good: number;
  worn: number;
  damaged: number;
  replaceNow: number;
};
export type LeadCategory = "hot" | "warm" | "cold";
export type LeadStatus =
  "open" | "allotted" | "in_progress" | "sale_submitted" | "won" | "lost";
export type LeadSummary = {
  id: string;
  expertId: string;
  expertName: string;
  dealerId: string | null;
  dealerName: string | null;
  customerName: string;
  customerPhone: string;
  vehicleType: VehicleType;
  regNumber: string;
  makeModel: string | null;
  tyreSize: string | null;
  tyreConditionCounts: TyreConditionCounts;
  vehiclePhotoUrl: string;
  category: LeadCategory;
  status: LeadStatus;
  nextFollowUpDate: string | null;
  followUpCount: number;
  createdAt: string;
  updatedAt: string;
  closedAt: string | null;
};
export type PageLeadSummary = {
  items: LeadSummary[];
  nextCursor: string | null;
};
export type FollowUpFilter = "due" | "overdue";
export type SortOrder = "newest" | "oldest";
export type TyreCondition = "good" | "worn" | "damaged" | "replace_now";
export type TyreInspection = {
  position: string;
  condition: TyreCondition;
  treadMm: number | null;
};
export type LeadEventType =
  | "created"
  | "allotted"
  | "dealer_removed"
  | "follow_up_started"
  | "category_changed"
  | "details_edited"
  | "sale_submitted"
  | "sale_approved"
  | "sale_rejected"
  | "closed_as_lost"
  | "reopened";
export type LeadEvent = {
  id: number;
  type: LeadEventType;
  status: LeadStatus;
  actorName: string | null;
  dealerName: string | null;
  category: LeadCategory | null;
  reason: string | null;
  createdAt: string;
};
export type FollowUpMode = "call" | "visit" | "sms";
export type FollowUp = {
  id: string;
  leadId: string;
  authorId: string;
  authorName: string;
  mode: FollowUpMode;
  note: string;
  nextDate: string | null;
  createdAt: string;
};
export type SaleStatus = "pending" | "approved" | "rejected";
export type LeadSale = {
  id: string;
  recordedById: string;
  recordedByName: string;
  isBrandTyre: boolean;
  quantity: number;
  amount: number;
  status: SaleStatus;
  rejectReason: string | null;
  createdAt: string;
};
export type LeadAction =
  | "add_follow_up"
  | "record_sale"
  | "allot"
  | "change_category"
  | "edit_details"
  | "close_as_lost"
  | "reopen";
export type LeadDetail = {
  id: string;
  expertId: string;
  expertName: string;
  dealerId: string | null;
  dealerName: string | null;
  customerName: string;
  customerPhone: string;
  vehicleType: VehicleType;
  regNumber: string;
  makeModel: string | null;
  tyreSize: string | null;
  tyreConditionCounts: TyreConditionCounts;
  vehiclePhotoUrl: string;
  category: LeadCategory;
  status: LeadStatus;
  nextFollowUpDate: string | null;
  followUpCount: number;
  createdAt: string;
  updatedAt: string;
  closedAt: string | null;
  expertPhone: string | null;
  dealerPhone: string | null;
  tyreConditions: TyreInspection[];
  notes: string | null;
  lostReason: string | null;
  pointsPerTyre: number;
  events: LeadEvent[];
  followUps: FollowUp[];
  sales: LeadSale[];
  allowedActions: LeadAction[];
};
export type TyreInspectionInput = {
  position: string;
  condition: TyreCondition;
  treadMm?: number | null;
};
export type LeadInput = {
  id: string;
  customerName: string;
  customerPhone: string;
  vehicleType: VehicleType;
  regNumber: string;
  makeModel?: string | null;
  tyreSize?: string | null;
  tyreConditions: TyreInspectionInput[];
  vehiclePhotoUrl: string;
  category: LeadCategory;
  notes?: string | null;
};
export type DuplicateCheckResult = {
  isDuplicate: boolean;
};
export type DuplicateCheckInput = {
  customerPhone: string;
  regNumber: string;
};
export type LeadVersion = {
  id: string;
  updatedAt: string;
};
export type LeadVersionList = {
  items: LeadVersion[];
};
export type LeadDetailList = {
  items: LeadDetail[];
};
export type LeadChanges = {
  customerName?: string | null;
  customerPhone?: string | null;
  vehicleType?: VehicleType | null;
  regNumber?: string | null;
  makeModel?: string | null;
  tyreSize?: string | null;
  tyreConditions?: TyreInspectionInput[] | null;
  vehiclePhotoUrl?: string | null;
  category?: LeadCategory | null;
  notes?: string | null;
};
export type AllotmentInput = {
  dealerId: string;
};
export type ClosureInput = {
  reason: string;
};
export type FollowUpInput = {
  id: string;
  mode: FollowUpMode;
  note: string;
  nextDate?: string | null;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useCheckReachabilityMutation,
  useRequestOtpMutation,
  useVerifyOtpMutation,
  useRenewTokenMutation,
  useSignOutMutation,
  useUploadMediaMutation,
  useDownloadMediaQuery,
  useLazyDownloadMediaQuery,
  useListLeadsQuery,
  useLazyListLeadsQuery,
  useCreateLeadMutation,
  useCheckDuplicateLeadMutation,
  useListLeadVersionsQuery,
  useLazyListLeadVersionsQuery,
  useListLeadDetailsQuery,
  useLazyListLeadDetailsQuery,
  useGetLeadQuery,
  useLazyGetLeadQuery,
  useUpdateLeadMutation,
  useAllotLeadMutation,
  useCloseLeadMutation,
  useReopenLeadMutation,
  useCreateFollowUpMutation,
} = injectedRtkApi;
