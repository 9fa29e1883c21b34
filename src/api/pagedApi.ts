import type { RequestTiming } from "./baseApi";
import { generatedApi } from "./generated";
import type * as Api from "./generated";

export interface Page<Item> {
  items: Item[];
  nextCursor: string | null;
}

type Filters<ListArgument> = Omit<ListArgument, "cursor">;

export type LeadFilters = Filters<Api.ListLeadsApiArg>;
export type SaleFilters = Filters<Api.ListSalesApiArg>;

/** One infinite query per keyset-paginated route. The generator emits single pages only. */
const pagedApi = generatedApi.injectEndpoints({
  endpoints: (build) => {
    function definePages<Response extends Page<unknown>, ListArgument>(
      url: string,
      tag: (typeof Api.addTagTypes)[number],
    ): ReturnType<
      typeof build.infiniteQuery<Response & RequestTiming, Filters<ListArgument>, string | null>
    > {
      return build.infiniteQuery({
        query: ({ queryArg, pageParam }) => ({ url, params: { ...queryArg, cursor: pageParam } }),
        transformResponse: (page: Response, timing) => ({ ...page, requestedAt: 0, ...timing }),
        infiniteQueryOptions: {
          initialPageParam: null as string | null,
          getNextPageParam: (lastPage) => lastPage.nextCursor,
        },
        providesTags: [tag],
      });
    }

    return {
      leadPages: definePages<Api.ListLeadsApiResponse, Api.ListLeadsApiArg>("/leads", "leads"),
      salePages: definePages<Api.ListSalesApiResponse, Api.ListSalesApiArg>("/sales", "sales"),
      ledgerPages: definePages<Api.ListPointsApiResponse, Api.ListPointsApiArg>(
        "/points",
        "points",
      ),
      teamExpertPages: definePages<Api.ListTeamExpertsApiResponse, Api.ListTeamExpertsApiArg>(
        "/team/experts",
        "team",
      ),
      notificationPages: definePages<Api.ListNotificationsApiResponse, Api.ListNotificationsApiArg>(
        "/notifications",
        "notifications",
      ),
      registrationPages: definePages<Api.ListRegistrationsApiResponse, Api.ListRegistrationsApiArg>(
        "/admin/registrations",
        "registrations",
      ),
      userPages: definePages<Api.ListUsersApiResponse, Api.ListUsersApiArg>(
        "/admin/users",
        "users",
      ),
      territoryPages: definePages<Api.ListTerritoriesApiResponse, Api.ListTerritoriesApiArg>(
        "/admin/territories",
        "territories",
      ),
      dealerMappingPages: definePages<
        Api.ListDealerMappingsApiResponse,
        Api.ListDealerMappingsApiArg
      >("/admin/dealer-mappings", "dealerMappings"),
      auditEventPages: definePages<Api.ListAuditLogApiResponse, Api.ListAuditLogApiArg>(
        "/admin/audit-log",
        "auditLog",
      ),
    };
  },
});

export const {
  useLeadPagesInfiniteQuery,
  useSalePagesInfiniteQuery,
  useLedgerPagesInfiniteQuery,
  useTeamExpertPagesInfiniteQuery,
  useNotificationPagesInfiniteQuery,
  useRegistrationPagesInfiniteQuery,
  useUserPagesInfiniteQuery,
  useTerritoryPagesInfiniteQuery,
  useDealerMappingPagesInfiniteQuery,
  useAuditEventPagesInfiniteQuery,
} = pagedApi;
