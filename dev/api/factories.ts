import type { Account, Dashboard, FollowUp, LeadDetail, SaleDetail } from "../../src/api/generated";

export const CREATED_AT = "2026-06-15T06:30:00Z";

let generatedIdCount = 0;

export function generateId(prefix: string): string {
  generatedIdCount += 1;
  return `${prefix}-${1000 + generatedIdCount}`;
}

export function buildAccount(overrides: Partial<Account> = {}): Account {
  const { role = "expert" } = overrides;
  const teamLeader =
    role === "expert" ? { id: "team_leader-1", name: "Kavita Rao", phone: "+919876500002" } : null;
  return {
    id: `${role}-1`,
    phone: "+919876543210",
    name: "Ramesh Patil",
    role,
    status: "active",
    languageCode: "en",
    territoryId: "territory-1",
    territory: { id: "territory-1", name: "Pune West", pointsPerTyre: 50 },
    teamLeaderId: teamLeader?.id ?? null,
    teamLeader,
    shop: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

const LEAD_FIELDS = {
  expertId: "expert-1",
  expertName: "Ramesh Patil",
  customerName: "Anita Deshmukh",
  regNumber: "MH12AB1234",
  vehicleType: "car",
  makeModel: "Swift",
  vehiclePhotoUrl: "/media/vehicle.jpg",
  pointsPerTyre: 50,
} as const;

export function buildLead(overrides: Partial<LeadDetail> = {}): LeadDetail {
  return {
    ...LEAD_FIELDS,
    id: generateId("lead"),
    expertPhone: "+919876543210",
    dealerId: "dealer-1",
    dealerName: "Shree Tyres",
    dealerPhone: "+919876500003",
    customerPhone: "+919822045671",
    tyreSize: "165/80R14",
    tyreConditions: [
      { position: "front_left", condition: "worn", treadMm: 3 },
      { position: "front_right", condition: "good", treadMm: null },
      { position: "rear_left", condition: "good", treadMm: null },
      { position: "rear_right", condition: "good", treadMm: null },
    ],
    tyreConditionCounts: { good: 3, worn: 1, damaged: 0, replaceNow: 0 },
    category: "hot",
    status: "allotted",
    notes: null,
    lostReason: null,
    nextFollowUpDate: null,
    followUpCount: 0,
    createdAt: CREATED_AT,
    updatedAt: CREATED_AT,
    closedAt: null,
    events: [],
    followUps: [],
    sales: [],
    allowedActions: [
      "add_follow_up",
      "record_sale",
      "change_category",
      "edit_details",
      "close_as_lost",
    ],
    ...overrides,
  };
}

export function buildFollowUp(overrides: Partial<FollowUp> = {}): FollowUp {
  return {
    id: generateId("follow-up"),
    leadId: "lead-1",
    authorId: "expert-1",
    authorName: "Ramesh Patil",
    mode: "call",
    note: "Will come on Saturday",
    nextDate: null,
    createdAt: CREATED_AT,
    ...overrides,
  };
}

export function buildSale(overrides: Partial<SaleDetail> = {}): SaleDetail {
  return {
    ...LEAD_FIELDS,
    id: generateId("sale"),
    leadId: "lead-1",
    isLeadVisible: true,
    recordedById: "dealer-1",
    recordedByName: "Shree Tyres",
    isBrandTyre: true,
    quantity: 1,
    tyres: [{ serial: "K7A2290988", photoUrls: [] }],
    amount: 8400,
    invoiceNumber: "INV-1042",
    invoiceDate: "2026-06-15",
    invoiceFileUrl: "/media/invoice.jpg",
    status: "pending",
    points: 50,
    rejectReason: null,
    replacesSaleId: null,
    isReversed: false,
    reversal: null,
    createdAt: CREATED_AT,
    reviewedAt: null,
    reviewerId: null,
    reviewerName: null,
    reviewQueue: null,
    allowedActions: [],
    warnings: [],
    ...overrides,
  };
}

export function buildDashboard(overrides: Partial<Dashboard> = {}): Dashboard {
  return {
    leads: { open: 0, closed: 0, hot: 0, warm: 0, cold: 0, needsDealer: 0 },
    followUps: { due: 0, overdue: 0 },
    sales: { pending: 0, approved: 0, rejected: 0 },
    points: { balance: 0, monthPoints: 0, pendingPoints: 0 },
    pendingRegistrationCount: null,
    ...overrides,
  };
}
