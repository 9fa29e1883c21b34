import { baseApi as api } from "./baseApi";
export const addTagTypes = [
  "health",
  "auth",
  "account",
  "media",
  "leads",
  "dashboard",
  "sales",
  "points",
  "notifications",
  "liveUpdates",
  "team",
  "reports",
  "registrations",
  "users",
  "territories",
  "dealerMappings",
  "auditLog",
] as const;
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
      getAccount: build.query<GetAccountApiResponse, GetAccountApiArg>({
        query: () => ({ url: `/me` }),
        providesTags: ["account"],
      }),
      deleteAccount: build.mutation<
        DeleteAccountApiResponse,
        DeleteAccountApiArg
      >({
        query: () => ({ url: `/me`, method: "DELETE" }),
        invalidatesTags: ["account"],
      }),
      updateAccount: build.mutation<
        UpdateAccountApiResponse,
        UpdateAccountApiArg
      >({
        query: (queryArg) => ({
          url: `/me`,
          method: "PATCH",
          body: queryArg.accountChanges,
        }),
        invalidatesTags: ["account"],
      }),
      getSupport: build.query<GetSupportApiResponse, GetSupportApiArg>({
        query: () => ({ url: `/support` }),
        providesTags: ["account"],
      }),
      getPrivacyPage: build.query<
        GetPrivacyPageApiResponse,
        GetPrivacyPageApiArg
      >({
        query: () => ({ url: `/privacy` }),
        providesTags: ["account"],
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
      getDashboard: build.query<GetDashboardApiResponse, GetDashboardApiArg>({
        query: () => ({ url: `/dashboard` }),
        providesTags: ["dashboard"],
      }),
      listSales: build.query<ListSalesApiResponse, ListSalesApiArg>({
        query: (queryArg) => ({
          url: `/sales`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            status: queryArg.status,
            sort: queryArg.sort,
          },
        }),
        providesTags: ["sales"],
      }),
      createSale: build.mutation<CreateSaleApiResponse, CreateSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales`,
          method: "POST",
          body: queryArg.saleInput,
        }),
        invalidatesTags: ["sales"],
      }),
      checkSerial: build.query<CheckSerialApiResponse, CheckSerialApiArg>({
        query: (queryArg) => ({
          url: `/sales/serial-check`,
          params: {
            serial: queryArg.serial,
          },
        }),
        providesTags: ["sales"],
      }),
      getSale: build.query<GetSaleApiResponse, GetSaleApiArg>({
        query: (queryArg) => ({ url: `/sales/${queryArg.saleId}` }),
        providesTags: ["sales"],
      }),
      reviewSale: build.mutation<ReviewSaleApiResponse, ReviewSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales/${queryArg.saleId}/review`,
          method: "POST",
          body: queryArg.saleReviewInput,
        }),
        invalidatesTags: ["sales"],
      }),
      reverseSale: build.mutation<ReverseSaleApiResponse, ReverseSaleApiArg>({
        query: (queryArg) => ({
          url: `/sales/${queryArg.saleId}/reversal`,
          method: "POST",
          body: queryArg.reversalInput,
        }),
        invalidatesTags: ["sales"],
      }),
      listPoints: build.query<ListPointsApiResponse, ListPointsApiArg>({
        query: (queryArg) => ({
          url: `/points`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
          },
        }),
        providesTags: ["points"],
      }),
      listNotifications: build.query<
        ListNotificationsApiResponse,
        ListNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            isAcknowledged: queryArg.isAcknowledged,
          },
        }),
        providesTags: ["notifications"],
      }),
      acknowledgeNotifications: build.mutation<
        AcknowledgeNotificationsApiResponse,
        AcknowledgeNotificationsApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/acknowledgements`,
          method: "POST",
          body: queryArg.acknowledgementInput,
        }),
        invalidatesTags: ["notifications"],
      }),
      markNotificationsRead: build.mutation<
        MarkNotificationsReadApiResponse,
        MarkNotificationsReadApiArg
      >({
        query: (queryArg) => ({
          url: `/notifications/reads`,
          method: "POST",
          body: queryArg.readInput,
        }),
        invalidatesTags: ["notifications"],
      }),
      registerDevice: build.mutation<
        RegisterDeviceApiResponse,
        RegisterDeviceApiArg
      >({
        query: (queryArg) => ({
          url: `/devices`,
          method: "POST",
          body: queryArg.deviceInput,
        }),
        invalidatesTags: ["notifications"],
      }),
      listReminders: build.query<ListRemindersApiResponse, ListRemindersApiArg>(
        {
          query: (queryArg) => ({
            url: `/reminders`,
            params: {
              cursor: queryArg.cursor,
              limit: queryArg.limit,
            },
          }),
          providesTags: ["notifications"],
        },
      ),
      connectLiveUpdates: build.query<
        ConnectLiveUpdatesApiResponse,
        ConnectLiveUpdatesApiArg
      >({
        query: () => ({ url: `/live` }),
        providesTags: ["liveUpdates"],
      }),
      listTeamExperts: build.query<
        ListTeamExpertsApiResponse,
        ListTeamExpertsApiArg
      >({
        query: (queryArg) => ({
          url: `/team/experts`,
          params: {
            month: queryArg.month,
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            sort: queryArg.sort,
            search: queryArg.search,
          },
        }),
        providesTags: ["team"],
      }),
      getTeamExpert: build.query<GetTeamExpertApiResponse, GetTeamExpertApiArg>(
        {
          query: (queryArg) => ({
            url: `/team/experts/${queryArg.expertId}`,
            params: {
              month: queryArg.month,
            },
          }),
          providesTags: ["team"],
        },
      ),
      listTeamDealers: build.query<
        ListTeamDealersApiResponse,
        ListTeamDealersApiArg
      >({
        query: () => ({ url: `/team/dealers` }),
        providesTags: ["team"],
      }),
      getReport: build.query<GetReportApiResponse, GetReportApiArg>({
        query: (queryArg) => ({
          url: `/reports`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            territory: queryArg.territory,
            expert: queryArg.expert,
            format: queryArg.format,
          },
        }),
        providesTags: ["reports"],
      }),
      exportLedger: build.query<ExportLedgerApiResponse, ExportLedgerApiArg>({
        query: (queryArg) => ({
          url: `/reports/ledger`,
          params: {
            from: queryArg["from"],
            to: queryArg.to,
            territory: queryArg.territory,
            expert: queryArg.expert,
          },
        }),
        providesTags: ["reports"],
      }),
      submitRegistration: build.mutation<
        SubmitRegistrationApiResponse,
        SubmitRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations`,
          method: "POST",
          body: queryArg.registrationInput,
        }),
        invalidatesTags: ["registrations"],
      }),
      resubmitRegistration: build.mutation<
        ResubmitRegistrationApiResponse,
        ResubmitRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/registrations/me`,
          method: "PUT",
          body: queryArg.registrationInput,
        }),
        invalidatesTags: ["registrations"],
      }),
      listRegistrations: build.query<
        ListRegistrationsApiResponse,
        ListRegistrationsApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/registrations`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            status: queryArg.status,
          },
        }),
        providesTags: ["registrations"],
      }),
      getRegistration: build.query<
        GetRegistrationApiResponse,
        GetRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/registrations/${queryArg.registrationId}`,
        }),
        providesTags: ["registrations"],
      }),
      reviewRegistration: build.mutation<
        ReviewRegistrationApiResponse,
        ReviewRegistrationApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/registrations/${queryArg.registrationId}/review`,
          method: "POST",
          body: queryArg.registrationReviewInput,
        }),
        invalidatesTags: ["registrations"],
      }),
      listUsers: build.query<ListUsersApiResponse, ListUsersApiArg>({
        query: (queryArg) => ({
          url: `/admin/users`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
            role: queryArg.role,
            status: queryArg.status,
            territoryId: queryArg.territoryId,
          },
        }),
        providesTags: ["users"],
      }),
      createUser: build.mutation<CreateUserApiResponse, CreateUserApiArg>({
        query: (queryArg) => ({
          url: `/admin/users`,
          method: "POST",
          body: queryArg.userInput,
        }),
        invalidatesTags: ["users"],
      }),
      getUser: build.query<GetUserApiResponse, GetUserApiArg>({
        query: (queryArg) => ({ url: `/admin/users/${queryArg.userId}` }),
        providesTags: ["users"],
      }),
      updateUser: build.mutation<UpdateUserApiResponse, UpdateUserApiArg>({
        query: (queryArg) => ({
          url: `/admin/users/${queryArg.userId}`,
          method: "PATCH",
          body: queryArg.userChanges,
        }),
        invalidatesTags: ["users"],
      }),
      listTerritories: build.query<
        ListTerritoriesApiResponse,
        ListTerritoriesApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/territories`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            search: queryArg.search,
          },
        }),
        providesTags: ["territories"],
      }),
      createTerritory: build.mutation<
        CreateTerritoryApiResponse,
        CreateTerritoryApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/territories`,
          method: "POST",
          body: queryArg.territoryInput,
        }),
        invalidatesTags: ["territories"],
      }),
      getTerritory: build.query<GetTerritoryApiResponse, GetTerritoryApiArg>({
        query: (queryArg) => ({
          url: `/admin/territories/${queryArg.territoryId}`,
        }),
        providesTags: ["territories"],
      }),
      updateTerritory: build.mutation<
        UpdateTerritoryApiResponse,
        UpdateTerritoryApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/territories/${queryArg.territoryId}`,
          method: "PATCH",
          body: queryArg.territoryChanges,
        }),
        invalidatesTags: ["territories"],
      }),
      getSetupStatus: build.query<
        GetSetupStatusApiResponse,
        GetSetupStatusApiArg
      >({
        query: () => ({ url: `/admin/setup` }),
        providesTags: ["territories"],
      }),
      listDealerMappings: build.query<
        ListDealerMappingsApiResponse,
        ListDealerMappingsApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/dealer-mappings`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            teamLeaderId: queryArg.teamLeaderId,
            dealerId: queryArg.dealerId,
            active: queryArg.active,
          },
        }),
        providesTags: ["dealerMappings"],
      }),
      createDealerMapping: build.mutation<
        CreateDealerMappingApiResponse,
        CreateDealerMappingApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/dealer-mappings`,
          method: "POST",
          body: queryArg.dealerMappingInput,
        }),
        invalidatesTags: ["dealerMappings"],
      }),
      updateDealerMapping: build.mutation<
        UpdateDealerMappingApiResponse,
        UpdateDealerMappingApiArg
      >({
        query: (queryArg) => ({
          url: `/admin/dealer-mappings/${queryArg.mappingId}`,
          method: "PATCH",
          body: queryArg.dealerMappingChanges,
        }),
        invalidatesTags: ["dealerMappings"],
      }),
      listAuditLog: build.query<ListAuditLogApiResponse, ListAuditLogApiArg>({
        query: (queryArg) => ({
          url: `/admin/audit-log`,
          params: {
            cursor: queryArg.cursor,
            limit: queryArg.limit,
            userId: queryArg.userId,
            territoryId: queryArg.territoryId,
          },
        }),
        providesTags: ["auditLog"],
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
export type GetAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type GetAccountApiArg = void;
export type DeleteAccountApiResponse = unknown;
export type DeleteAccountApiArg = void;
export type UpdateAccountApiResponse =
  /** status 200 Successful Response */ Account;
export type UpdateAccountApiArg = {
  accountChanges: AccountChanges;
};
export type GetSupportApiResponse =
  /** status 200 Successful Response */ Support;
export type GetSupportApiArg = void;
export type GetPrivacyPageApiResponse = unknown;
export type GetPrivacyPageApiArg = void;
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
export type GetDashboardApiResponse =
  /** status 200 Successful Response */ Dashboard;
export type GetDashboardApiArg = void;
export type ListSalesApiResponse =
  /** status 200 Successful Response */ PageSaleSummary;
export type ListSalesApiArg = {
  cursor?: string | null;
  limit?: number;
  status?: SaleStatus | null;
  sort?: SortOrder;
};
export type CreateSaleApiResponse =
  /** status 201 Successful Response */ SaleDetail;
export type CreateSaleApiArg = {
  saleInput: SaleInput;
};
export type CheckSerialApiResponse =
  /** status 200 Successful Response */ SerialCheckResult;
export type CheckSerialApiArg = {
  serial: string;
};
export type GetSaleApiResponse =
  /** status 200 Successful Response */ SaleDetail;
export type GetSaleApiArg = {
  saleId: string;
};
export type ReviewSaleApiResponse =
  /** status 200 Successful Response */ SaleDetail;
export type ReviewSaleApiArg = {
  saleId: string;
  saleReviewInput: SaleReviewInput;
};
export type ReverseSaleApiResponse =
  /** status 200 Successful Response */ SaleDetail;
export type ReverseSaleApiArg = {
  saleId: string;
  reversalInput: ReversalInput;
};
export type ListPointsApiResponse =
  /** status 200 Successful Response */ LedgerPage;
export type ListPointsApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ListNotificationsApiResponse =
  /** status 200 Successful Response */ NotificationPage;
export type ListNotificationsApiArg = {
  cursor?: string | null;
  limit?: number;
  isAcknowledged?: boolean | null;
};
export type AcknowledgeNotificationsApiResponse = unknown;
export type AcknowledgeNotificationsApiArg = {
  acknowledgementInput: AcknowledgementInput;
};
export type MarkNotificationsReadApiResponse = unknown;
export type MarkNotificationsReadApiArg = {
  readInput: ReadInput;
};
export type RegisterDeviceApiResponse = unknown;
export type RegisterDeviceApiArg = {
  deviceInput: DeviceInput;
};
export type ListRemindersApiResponse =
  /** status 200 Successful Response */ PageReminderItem;
export type ListRemindersApiArg = {
  cursor?: string | null;
  limit?: number;
};
export type ConnectLiveUpdatesApiResponse =
  /** status 200 Successful Response */ unknown;
export type ConnectLiveUpdatesApiArg = void;
export type ListTeamExpertsApiResponse =
  /** status 200 Successful Response */ PageTeamExpert;
export type ListTeamExpertsApiArg = {
  /** YYYY-MM. Default: the current month. */
  month?: string | null;
  cursor?: string | null;
  limit?: number;
  sort?: TeamExpertSort;
  search?: string | null;
};
export type GetTeamExpertApiResponse =
  /** status 200 Successful Response */ TeamExpertDetail;
export type GetTeamExpertApiArg = {
  expertId: string;
  /** YYYY-MM. Default: the current month. */
  month?: string | null;
};
export type ListTeamDealersApiResponse =
  /** status 200 Successful Response */ TeamDealerList;
export type ListTeamDealersApiArg = void;
export type GetReportApiResponse = /** status 200 Successful Response */ Report;
export type GetReportApiArg = {
  /** Default: the first day of the month of `to`. */
  from?: string | null;
  /** Inclusive. Default: today. */
  to?: string | null;
  territory?: string | null;
  expert?: string | null;
  format?: ReportFormat;
};
export type ExportLedgerApiResponse =
  /** status 200 Successful Response */ string;
export type ExportLedgerApiArg = {
  /** Default: the first day of the month of `to`. */
  from?: string | null;
  /** Inclusive. Default: today. */
  to?: string | null;
  territory?: string | null;
  expert?: string | null;
};
export type SubmitRegistrationApiResponse =
  /** status 201 Successful Response */ SignInResult;
export type SubmitRegistrationApiArg = {
  registrationInput: RegistrationInput;
};
export type ResubmitRegistrationApiResponse =
  /** status 200 Successful Response */ Account;
export type ResubmitRegistrationApiArg = {
  registrationInput: RegistrationInput;
};
export type ListRegistrationsApiResponse =
  /** status 200 Successful Response */ PageRegistration;
export type ListRegistrationsApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string | null;
  status?: UserStatus;
};
export type GetRegistrationApiResponse =
  /** status 200 Successful Response */ Registration;
export type GetRegistrationApiArg = {
  registrationId: string;
};
export type ReviewRegistrationApiResponse =
  /** status 200 Successful Response */ Registration;
export type ReviewRegistrationApiArg = {
  registrationId: string;
  registrationReviewInput: RegistrationReviewInput;
};
export type ListUsersApiResponse =
  /** status 200 Successful Response */ PageUserSummary;
export type ListUsersApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string | null;
  role?: Role | null;
  status?: UserStatus | null;
  territoryId?: string | null;
};
export type CreateUserApiResponse =
  /** status 201 Successful Response */ UserDetail;
export type CreateUserApiArg = {
  userInput: UserInput;
};
export type GetUserApiResponse =
  /** status 200 Successful Response */ UserDetail;
export type GetUserApiArg = {
  userId: string;
};
export type UpdateUserApiResponse =
  /** status 200 Successful Response */ UserDetail;
export type UpdateUserApiArg = {
  userId: string;
  userChanges: UserChanges;
};
export type ListTerritoriesApiResponse =
  /** status 200 Successful Response */ PageTerritoryDetail;
export type ListTerritoriesApiArg = {
  cursor?: string | null;
  limit?: number;
  search?: string | null;
};
export type CreateTerritoryApiResponse =
  /** status 201 Successful Response */ TerritoryDetail;
export type CreateTerritoryApiArg = {
  territoryInput: TerritoryInput;
};
export type GetTerritoryApiResponse =
  /** status 200 Successful Response */ TerritoryDetail;
export type GetTerritoryApiArg = {
  territoryId: string;
};
export type UpdateTerritoryApiResponse =
  /** status 200 Successful Response */ TerritoryDetail;
export type UpdateTerritoryApiArg = {
  territoryId: string;
  territoryChanges: TerritoryChanges;
};
export type GetSetupStatusApiResponse =
  /** status 200 Successful Response */ SetupStatus;
export type GetSetupStatusApiArg = void;
export type ListDealerMappingsApiResponse =
  /** status 200 Successful Response */ PageDealerMappingDetail;
export type ListDealerMappingsApiArg = {
  cursor?: string | null;
  limit?: number;
  teamLeaderId?: string | null;
  dealerId?: string | null;
  active?: boolean | null;
};
export type CreateDealerMappingApiResponse =
  /** status 201 Successful Response */ DealerMappingDetail;
export type CreateDealerMappingApiArg = {
  dealerMappingInput: DealerMappingInput;
};
export type UpdateDealerMappingApiResponse =
  /** status 200 Successful Response */ DealerMappingDetail;
export type UpdateDealerMappingApiArg = {
  mappingId: string;
  dealerMappingChanges: DealerMappingChanges;
};
export type ListAuditLogApiResponse =
  /** status 200 Successful Response */ PageAuditLogEntry;
export type ListAuditLogApiArg = {
  cursor?: string | null;
  limit?: number;
  userId?: string | null;
  territoryId?: string | null;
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
  | "self_review_conflict"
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
export type UserStatus = "pending" | "active" | "rejected" | "inactive";
export type LanguageCode =
  | "en"
  | "hi"
  | "bn"
  | "mr"
  | "te"
  | "ta"
  | "gu"
  | "ur"
  | "kn"
  | "or"
  | "ml"
  | "pa"
  | "as"
  | "mai"
  | "ne";
export type AccountTerritory = {
  id: string;
  name: string;
  pointsPerTyre: number;
};
export type AccountTeamLeader = {
  id: string;
  name: string;
  phone: string;
};
export type ShopDetail = {
  id: string;
  expertId: string;
  shopName: string;
  ownerName: string;
  address: string;
  pincode: string;
  secondaryPhone: string | null;
  lat: number;
  lng: number;
  locationAccuracyM: number | null;
  isLocationManual: boolean;
  photoUrl: string;
  rejectionReason: string | null;
  submittedAt: string;
};
export type Account = {
  id: string;
  phone: string;
  name: string;
  role: Role;
  status: UserStatus;
  languageCode: LanguageCode;
  territoryId: string | null;
  teamLeaderId: string | null;
  createdAt: string;
  territory: AccountTerritory | null;
  teamLeader: AccountTeamLeader | null;
  shop: ShopDetail | null;
};
export type AccountChanges = {
  languageCode: LanguageCode;
};
export type Support = {
  supportContact: string;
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
export type LeadAction =
  | "add_follow_up"
  | "record_sale"
  | "allot"
  | "change_category"
  | "edit_details"
  | "close_as_lost"
  | "reopen";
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
  allowedActions: LeadAction[];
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
  allowedActions: LeadAction[];
  expertPhone: string | null;
  dealerPhone: string | null;
  tyreConditions: TyreInspection[];
  notes: string | null;
  lostReason: string | null;
  pointsPerTyre: number;
  events: LeadEvent[];
  followUps: FollowUp[];
  sales: LeadSale[];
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
export type LeadCounts = {
  open: number;
  closed: number;
  hot: number;
  warm: number;
  cold: number;
  needsDealer: number;
};
export type FollowUpCounts = {
  due: number;
  overdue: number;
};
export type SaleCounts = {
  pending: number;
  approved: number;
  rejected: number;
};
export type PointsSummary = {
  balance: number;
  monthPoints: number;
  /** What pending sales would earn at current rates. */
  pendingPoints: number;
};
export type Dashboard = {
  leads: LeadCounts;
  followUps: FollowUpCounts;
  sales: SaleCounts;
  points: PointsSummary;
  /** For an admin. */
  pendingRegistrationCount: number | null;
};
export type SaleSummary = {
  id: string;
  leadId: string;
  expertId: string;
  expertName: string;
  recordedById: string;
  recordedByName: string;
  customerName: string;
  regNumber: string;
  vehicleType: VehicleType;
  makeModel: string | null;
  /** Null unless isLeadVisible. */
  vehiclePhotoUrl: string | null;
  /** False for a dealer after a reallotment. */
  isLeadVisible: boolean;
  isBrandTyre: boolean;
  quantity: number;
  amount: number;
  invoiceNumber: string;
  status: SaleStatus;
  rejectReason: string | null;
  /** Credited at approval; while pending, at the current rate. */
  points: number;
  pointsPerTyre: number;
  isReversed: boolean;
  createdAt: string;
  reviewedAt: string | null;
};
export type PageSaleSummary = {
  items: SaleSummary[];
  nextCursor: string | null;
};
export type SaleTyre = {
  serial: string | null;
  photoUrls: string[];
};
export type SaleReversal = {
  reason: string;
  createdAt: string;
};
export type SaleAction = "review" | "reverse" | "resubmit";
export type SaleWarningType =
  | "duplicate_invoice_number"
  | "duplicate_file"
  | "serial_on_approved_sale"
  | "serial_on_pending_sale"
  | "vehicle_recently_won"
  | "invoice_before_lead";
export type SaleReference = {
  id: string;
  status: SaleStatus;
  recordedByName: string;
  createdAt: string;
  reviewedAt: string | null;
};
export type SaleWarning = {
  type: SaleWarningType;
  serial: string | null;
  /** Null outside the reviewer's scope. */
  otherSale: SaleReference | null;
};
export type ReviewQueue = {
  pendingCount: number;
  /** From 1, oldest first. Null once reviewed. */
  position: number | null;
  nextSaleId: string | null;
};
export type SaleDetail = {
  id: string;
  leadId: string;
  expertId: string;
  expertName: string;
  recordedById: string;
  recordedByName: string;
  customerName: string;
  regNumber: string;
  vehicleType: VehicleType;
  makeModel: string | null;
  /** Null unless isLeadVisible. */
  vehiclePhotoUrl: string | null;
  /** False for a dealer after a reallotment. */
  isLeadVisible: boolean;
  isBrandTyre: boolean;
  quantity: number;
  amount: number;
  invoiceNumber: string;
  status: SaleStatus;
  rejectReason: string | null;
  /** Credited at approval; while pending, at the current rate. */
  points: number;
  pointsPerTyre: number;
  isReversed: boolean;
  createdAt: string;
  reviewedAt: string | null;
  tyres: SaleTyre[];
  invoiceDate: string;
  invoiceFileUrl: string;
  replacesSaleId: string | null;
  reviewerId: string | null;
  reviewerName: string | null;
  reversal: SaleReversal | null;
  allowedActions: SaleAction[];
  /** For the reviewer; at most one of each type. */
  warnings: SaleWarning[];
  /** For a team leader. */
  reviewQueue: ReviewQueue | null;
};
export type SaleTyreInput = {
  serial?: string | null;
  photoUrls?: string[];
};
export type SaleInput = {
  id: string;
  leadId: string;
  isBrandTyre: boolean;
  quantity: number;
  tyres: SaleTyreInput[];
  invoiceNumber: string;
  invoiceDate: string;
  amount: number;
  invoiceFileUrl: string;
  replacesSaleId?: string | null;
};
export type SerialCheckResult = {
  isDuplicate: boolean;
};
export type SaleDecision = "approve" | "reject";
export type SaleReviewInput = {
  decision: SaleDecision;
  reason?: string | null;
};
export type ReversalInput = {
  reason: string;
};
export type PointsReason = "sale_approved" | "reversal";
export type LedgerEntry = {
  id: string;
  expertId: string;
  expertName: string;
  saleId: string;
  customerName: string;
  quantity: number;
  pointsPerTyre: number;
  points: number;
  reason: PointsReason;
  reversalReason: string | null;
  createdAt: string;
  /** The month of createdAt in India, as YYYY-MM. */
  month: string;
};
export type MonthTotal = {
  month: string;
  points: number;
};
export type LedgerPage = {
  balance: number;
  monthPoints: number;
  /** What pending sales would earn at current rates. */
  pendingPoints: number;
  items: LedgerEntry[];
  nextCursor: string | null;
  /** The full total of each month in items. */
  monthTotals: MonthTotal[];
};
export type NotificationType =
  | "registration_approved"
  | "registration_rejected"
  | "lead_allotted"
  | "sale_submitted"
  | "sale_approved"
  | "sale_rejected"
  | "points_reversed"
  | "follow_up_due";
export type NotificationParams = {
  customerName: string | null;
  points: number | null;
  reason: string | null;
  dueDate: string | null;
};
export type NotificationItem = {
  id: string;
  type: NotificationType;
  params: NotificationParams;
  leadId: string | null;
  saleId: string | null;
  createdAt: string;
  readAt: string | null;
};
export type NotificationPage = {
  items: NotificationItem[];
  nextCursor: string | null;
  unreadCount: number;
};
export type AcknowledgementInput = {
  ids: string[];
};
export type ReadInput = {
  /** Null selects every notification. */
  ids?: string[] | null;
};
export type DeviceInput = {
  pushToken: string;
  platform: string;
};
export type ReminderItem = {
  leadId: string;
  dueDate: string;
  customerName: string;
};
export type PageReminderItem = {
  items: ReminderItem[];
  nextCursor: string | null;
};
export type LiveEventType =
  | "ready"
  | "heartbeat"
  | "resync"
  | "lead_changed"
  | "lead_removed"
  | "sale_changed"
  | "notification_pending"
  | "account_changed"
  | "registration_changed"
  | "user_changed"
  | "territory_changed"
  | "dealer_mapping_changed";
export type LiveEvent = {
  type: LiveEventType;
  ids: string[];
};
export type TeamExpert = {
  leadCount: number;
  wonCount: number;
  lostCount: number;
  /** Null if no lead was closed. */
  conversionPercent: number | null;
  points: number;
  id: string;
  name: string;
  shopName: string | null;
  phone: string | null;
  status: UserStatus;
};
export type PageTeamExpert = {
  items: TeamExpert[];
  nextCursor: string | null;
};
export type TeamExpertSort = "points" | "leads" | "conversion" | "name";
export type TeamExpertDetail = {
  leadCount: number;
  wonCount: number;
  lostCount: number;
  /** Null if no lead was closed. */
  conversionPercent: number | null;
  points: number;
  id: string;
  name: string;
  shopName: string | null;
  phone: string | null;
  status: UserStatus;
  shopAddress: string | null;
  shopPhotoUrl: string | null;
  territoryName: string | null;
  openLeadCount: number;
  balance: number;
};
export type TeamDealer = {
  id: string;
  name: string;
  phone: string;
  /** Open leads of the caller's team only. */
  openLeadCount: number;
};
export type TeamDealerList = {
  items: TeamDealer[];
};
export type Metrics = {
  leadCount: number;
  wonCount: number;
  lostCount: number;
  /** Null if no lead was closed. */
  conversionPercent: number | null;
  points: number;
};
export type TrendInterval = "day" | "week" | "month";
export type TrendBucket = {
  leadCount: number;
  wonCount: number;
  lostCount: number;
  /** Null if no lead was closed. */
  conversionPercent: number | null;
  points: number;
  startDate: string;
  endDate: string;
};
export type TerritoryMetrics = {
  leadCount: number;
  wonCount: number;
  lostCount: number;
  /** Null if no lead was closed. */
  conversionPercent: number | null;
  points: number;
  id: string;
  name: string;
};
export type ExpertMetrics = {
  leadCount: number;
  wonCount: number;
  lostCount: number;
  /** Null if no lead was closed. */
  conversionPercent: number | null;
  points: number;
  id: string;
  name: string;
  shopName: string | null;
};
export type Report = {
  totals: Metrics;
  trendInterval: TrendInterval;
  trend: TrendBucket[];
  /** Those with activity, by lead count. */
  territories: TerritoryMetrics[];
  /** The 10 with the most points. */
  topExperts: ExpertMetrics[];
};
export type ReportFormat = "json" | "csv";
export type RegistrationInput = {
  shopName: string;
  ownerName: string;
  address: string;
  pincode: string;
  secondaryPhone?: string | null;
  lat: number;
  lng: number;
  locationAccuracyM?: number | null;
  /** The user placed the pin. Implied by a missing accuracy. */
  isLocationManual?: boolean;
  photoUrl: string;
  languageCode?: LanguageCode | null;
};
export type Registration = {
  id: string;
  expertId: string;
  shopName: string;
  ownerName: string;
  address: string;
  pincode: string;
  secondaryPhone: string | null;
  lat: number;
  lng: number;
  locationAccuracyM: number | null;
  isLocationManual: boolean;
  photoUrl: string;
  rejectionReason: string | null;
  submittedAt: string;
  phone: string;
  status: UserStatus;
};
export type PageRegistration = {
  items: Registration[];
  nextCursor: string | null;
};
export type RegistrationDecision = "approve" | "reject";
export type RegistrationReviewInput = {
  decision: RegistrationDecision;
  /** Required to reject. */
  reason?: string | null;
  /** Required to approve. */
  territoryId?: string | null;
  /** Required to approve. */
  teamLeaderId?: string | null;
};
export type UserSummary = {
  id: string;
  phone: string;
  name: string;
  role: Role;
  status: UserStatus;
  languageCode: LanguageCode;
  territoryId: string | null;
  teamLeaderId: string | null;
  createdAt: string;
  territoryName: string | null;
  teamLeaderName: string | null;
  shopName: string | null;
  /** A team leader's experts, former ones included. Above 0, deactivating the leader or changing their role needs a successor. */
  expertCount: number;
  /** Active mappings of a team leader or dealer. */
  mappingCount: number;
};
export type PageUserSummary = {
  items: UserSummary[];
  nextCursor: string | null;
};
export type UserDetail = {
  id: string;
  phone: string;
  name: string;
  role: Role;
  status: UserStatus;
  languageCode: LanguageCode;
  territoryId: string | null;
  teamLeaderId: string | null;
  createdAt: string;
  territoryName: string | null;
  teamLeaderName: string | null;
  shopName: string | null;
  /** A team leader's experts, former ones included. Above 0, deactivating the leader or changing their role needs a successor. */
  expertCount: number;
  /** Active mappings of a team leader or dealer. */
  mappingCount: number;
  shop: ShopDetail | null;
  /** Open leads in the user's scope; 0 for an admin. */
  openLeadCount: number;
  /** Pending sales in scope; 0 for an admin. */
  pendingSaleCount: number;
  /** Territories with this default dealer. */
  defaultTerritoryCount: number;
  isLastAdmin: boolean;
};
export type UserInput = {
  phone: string;
  name: string;
  role: Role;
  languageCode?: LanguageCode;
  /** Required for an expert. */
  territoryId?: string | null;
  /** For an expert only; required. */
  teamLeaderId?: string | null;
};
export type UserChanges = {
  phone?: string | null;
  name?: string | null;
  role?: Role | null;
  /** Active or inactive. */
  status?: UserStatus | null;
  territoryId?: string | null;
  teamLeaderId?: string | null;
  /** Takes over a team leader's experts, mappings and reviews. */
  successorId?: string | null;
};
export type UnmappedTeamLeader = {
  id: string;
  name: string;
};
export type TerritoryDetail = {
  id: string;
  name: string;
  pointsPerTyre: number;
  defaultDealerId: string | null;
  defaultDealerName: string | null;
  /** Team leaders of the territory or its experts who have no mapping to the default dealer. */
  unmappedTeamLeaders: UnmappedTeamLeader[];
};
export type PageTerritoryDetail = {
  items: TerritoryDetail[];
  nextCursor: string | null;
};
export type TerritoryInput = {
  name: string;
  pointsPerTyre: number;
  defaultDealerId?: string | null;
};
export type TerritoryChanges = {
  name?: string | null;
  pointsPerTyre?: number | null;
  defaultDealerId?: string | null;
};
export type SetupStatus = {
  hasTerritory: boolean;
  hasTeamLeader: boolean;
  hasDealer: boolean;
  hasDealerMapping: boolean;
  hasDefaultDealer: boolean;
};
export type DealerMappingDetail = {
  id: string;
  dealerId: string;
  teamLeaderId: string;
  active: boolean;
  dealerName: string;
  dealerPhone: string;
  dealerTerritoryName: string | null;
  teamLeaderName: string;
};
export type PageDealerMappingDetail = {
  items: DealerMappingDetail[];
  nextCursor: string | null;
};
export type DealerMappingInput = {
  dealerId: string;
  teamLeaderId: string;
};
export type DealerMappingChanges = {
  active: boolean;
};
export type AuditEventType =
  | "role_changed"
  | "status_changed"
  | "phone_changed"
  | "team_leader_changed"
  | "territory_changed"
  | "dealer_mapping_changed"
  | "default_dealer_changed"
  | "points_rate_changed";
export type AuditLogEntry = {
  id: string;
  type: AuditEventType;
  actorId: string | null;
  /** Null for a change made from the command line. */
  actorName: string | null;
  userId: string | null;
  territoryId: string | null;
  subjectName: string;
  oldValue: string | null;
  newValue: string | null;
  createdAt: string;
};
export type PageAuditLogEntry = {
  items: AuditLogEntry[];
  nextCursor: string | null;
};
export const {
  useGetHealthQuery,
  useLazyGetHealthQuery,
  useCheckReachabilityMutation,
  useRequestOtpMutation,
  useVerifyOtpMutation,
  useRenewTokenMutation,
  useSignOutMutation,
  useGetAccountQuery,
  useLazyGetAccountQuery,
  useDeleteAccountMutation,
  useUpdateAccountMutation,
  useGetSupportQuery,
  useLazyGetSupportQuery,
  useGetPrivacyPageQuery,
  useLazyGetPrivacyPageQuery,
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
  useGetDashboardQuery,
  useLazyGetDashboardQuery,
  useListSalesQuery,
  useLazyListSalesQuery,
  useCreateSaleMutation,
  useCheckSerialQuery,
  useLazyCheckSerialQuery,
  useGetSaleQuery,
  useLazyGetSaleQuery,
  useReviewSaleMutation,
  useReverseSaleMutation,
  useListPointsQuery,
  useLazyListPointsQuery,
  useListNotificationsQuery,
  useLazyListNotificationsQuery,
  useAcknowledgeNotificationsMutation,
  useMarkNotificationsReadMutation,
  useRegisterDeviceMutation,
  useListRemindersQuery,
  useLazyListRemindersQuery,
  useConnectLiveUpdatesQuery,
  useLazyConnectLiveUpdatesQuery,
  useListTeamExpertsQuery,
  useLazyListTeamExpertsQuery,
  useGetTeamExpertQuery,
  useLazyGetTeamExpertQuery,
  useListTeamDealersQuery,
  useLazyListTeamDealersQuery,
  useGetReportQuery,
  useLazyGetReportQuery,
  useExportLedgerQuery,
  useLazyExportLedgerQuery,
  useSubmitRegistrationMutation,
  useResubmitRegistrationMutation,
  useListRegistrationsQuery,
  useLazyListRegistrationsQuery,
  useGetRegistrationQuery,
  useLazyGetRegistrationQuery,
  useReviewRegistrationMutation,
  useListUsersQuery,
  useLazyListUsersQuery,
  useCreateUserMutation,
  useGetUserQuery,
  useLazyGetUserQuery,
  useUpdateUserMutation,
  useListTerritoriesQuery,
  useLazyListTerritoriesQuery,
  useCreateTerritoryMutation,
  useGetTerritoryQuery,
  useLazyGetTerritoryQuery,
  useUpdateTerritoryMutation,
  useGetSetupStatusQuery,
  useLazyGetSetupStatusQuery,
  useListDealerMappingsQuery,
  useLazyListDealerMappingsQuery,
  useCreateDealerMappingMutation,
  useUpdateDealerMappingMutation,
  useListAuditLogQuery,
  useLazyListAuditLogQuery,
} = injectedRtkApi;
