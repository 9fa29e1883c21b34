import { addTagTypes, generatedApi } from "./generated";

export type CacheTag = (typeof addTagTypes)[number];

export const ALL_TAGS: CacheTag[] = [...addTagTypes];
/** The queries that a change to a lead, a sale or the programme's set-up can affect. */
export const LEAD_TAGS: CacheTag[] = ["leads", "dashboard", "team"];
export const SALE_TAGS: CacheTag[] = [...LEAD_TAGS, "sales", "points"];
export const ADMIN_TAGS: CacheTag[] = [
  ...LEAD_TAGS,
  "users",
  "territories",
  "dealerMappings",
  "registrations",
  "auditLog",
  "account",
];

// A generated mutation invalidates the tag of its own router only.
generatedApi.enhanceEndpoints({
  endpoints: {
    checkDuplicateLead: { invalidatesTags: [] },
    updateLead: { invalidatesTags: LEAD_TAGS },
    allotLead: { invalidatesTags: LEAD_TAGS },
    closeLead: { invalidatesTags: LEAD_TAGS },
    reopenLead: { invalidatesTags: LEAD_TAGS },
    reviewSale: { invalidatesTags: SALE_TAGS },
    reverseSale: { invalidatesTags: [...SALE_TAGS, "reports"] },
    resubmitRegistration: { invalidatesTags: ["account"] },
    reviewRegistration: { invalidatesTags: ADMIN_TAGS },
    createUser: { invalidatesTags: ADMIN_TAGS },
    updateUser: { invalidatesTags: ADMIN_TAGS },
    createTerritory: { invalidatesTags: ADMIN_TAGS },
    updateTerritory: { invalidatesTags: ADMIN_TAGS },
    createDealerMapping: { invalidatesTags: ADMIN_TAGS },
    updateDealerMapping: { invalidatesTags: ADMIN_TAGS },
  },
});
