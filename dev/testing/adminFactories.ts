import type {
  DealerMappingDetail,
  Registration,
  ShopDetail,
  TerritoryDetail,
  UserDetail,
} from "../../src/api/generated";

export function buildPage<Item>(...items: Item[]) {
  return { items, nextCursor: null };
}

export function buildShop(overrides: Partial<ShopDetail> = {}): ShopDetail {
  return {
    id: "shop-1",
    expertId: "expert-1",
    shopName: "Patil Tyre Works",
    ownerName: "Ramesh Patil",
    address: "Old Highway, Chinchwad",
    pincode: "411019",
    secondaryPhone: null,
    lat: 18.6298,
    lng: 73.7997,
    locationAccuracyM: 12,
    isLocationManual: false,
    photoUrl: "/media/shop.jpg",
    rejectionReason: null,
    submittedAt: "2026-06-15T03:42:00Z",
    ...overrides,
  };
}

export function buildRegistration(overrides: Partial<Registration> = {}): Registration {
  return { ...buildShop(), phone: "+919876500011", status: "pending", ...overrides };
}

export function buildTerritory(overrides: Partial<TerritoryDetail> = {}): TerritoryDetail {
  return {
    id: "territory-1",
    name: "Pune West",
    pointsPerTyre: 50,
    defaultDealerId: "dealer-1",
    defaultDealerName: "Shree Tyres",
    unmappedTeamLeaders: [],
    ...overrides,
  };
}

export function buildDealer(overrides: Partial<UserDetail> = {}): UserDetail {
  return {
    id: "dealer-1",
    name: "Shree Tyres",
    phone: "+919876500021",
    role: "dealer",
    status: "active",
    languageCode: "en",
    territoryId: "territory-1",
    territoryName: "Pune West",
    teamLeaderId: null,
    teamLeaderName: null,
    createdAt: "2026-06-01T06:30:00Z",
    shop: null,
    shopName: null,
    expertCount: 0,
    mappingCount: 0,
    openLeadCount: 0,
    pendingSaleCount: 0,
    defaultTerritoryCount: 0,
    isLastAdmin: false,
    ...overrides,
  };
}

export function buildTeamLeader(overrides: Partial<UserDetail> = {}): UserDetail {
  return buildDealer({ id: "leader-1", name: "Kavita Rao", role: "team_leader", ...overrides });
}

export function buildDealerMapping(): DealerMappingDetail {
  return {
    id: "mapping-1",
    active: true,
    dealerId: "dealer-1",
    dealerName: "Shree Tyres",
    dealerPhone: "+919876500021",
    dealerTerritoryName: "Pune West",
    teamLeaderId: "leader-1",
    teamLeaderName: "Kavita Rao",
  };
}
