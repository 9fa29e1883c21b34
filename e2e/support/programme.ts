import { randomUUID } from "node:crypto";

import type {
  FollowUpInput,
  LeadDetail,
  LeadInput,
  RegistrationInput,
  SaleDetail,
  SaleInput,
  TerritoryDetail,
  UserInput,
} from "../../src/api/generated";
import type { PhotoSubject } from "../../src/services/camera";
import { getToday } from "../../src/utils/dates";
import { ApiClient, generateDigits, generatePhone, generateSerial } from "./api";
import type { PhotoRenderer } from "./photos";

export interface TestUser {
  id: string;
  name: string;
  /** In E.164 format. */
  phone: string;
  api: ApiClient;
}

export type Programme = Awaited<ReturnType<typeof createProgramme>>;

async function createClient(phone: string) {
  const { token } = await new ApiClient().post("/dev/tokens", { phone });
  return new ApiClient(token);
}

async function getUser(phone: string): Promise<TestUser> {
  const api = await createClient(phone);
  const { id, name } = await api.get("/me");
  return { id, name, phone, api };
}

/** Returns the first seeded test login with `role` and `status`. Tests must not change its data. */
export async function getSeededUser(role: string, status = "active") {
  const { items } = await new ApiClient().get("/dev/logins");
  return getUser(items.find((login) => login.role === role && login.status === status).phone);
}

/**
 * Creates a territory at 50 points a tyre, with its own team leader, expert and two mapped dealers.
 * `dealer` is the default dealer. Names end in `suffix`, so that an admin's search finds one user.
 */
export async function createProgramme(renderPhoto: PhotoRenderer) {
  const suffix = generateDigits(8);
  const admin = await getSeededUser("admin");

  async function createUser({ name, ...input }: Omit<UserInput, "phone">) {
    const phone = generatePhone();
    await admin.api.post("/admin/users", { ...input, name: `${name} ${suffix}`, phone });
    return getUser(phone);
  }

  const dealer = await createUser({ name: "Ganesh Tyres", role: "dealer" });
  const secondDealer = await createUser({ name: "Bypass Wheels", role: "dealer" });
  const territory: TerritoryDetail = await admin.api.post("/admin/territories", {
    name: `Satara ${suffix}`,
    pointsPerTyre: 50,
    defaultDealerId: dealer.id,
  });
  const territoryId = territory.id;
  const leader = await createUser({ name: "Neha Kulkarni", role: "team_leader", territoryId });
  const teamLeaderId = leader.id;
  const expert = await createUser({
    name: "Vijay Pawar",
    role: "expert",
    territoryId,
    teamLeaderId,
  });
  for (const { id: dealerId } of [dealer, secondDealer]) {
    await admin.api.post("/admin/dealer-mappings", { dealerId, teamLeaderId });
  }

  async function uploadPhoto(api: ApiClient, subject: PhotoSubject): Promise<string> {
    const form = new FormData();
    form.append("file", await renderPhoto(subject), `${subject}.jpg`);
    return (await api.post("/media", form)).url;
  }

  async function createLead(input: Partial<LeadInput> = {}, author = expert): Promise<LeadDetail> {
    return author.api.post("/leads", {
      id: randomUUID(),
      customerName: "Anita Deshmukh",
      customerPhone: generatePhone(),
      vehicleType: "car",
      regNumber: `MH${generateDigits(2)}AB${generateDigits(4)}`,
      makeModel: "Swift",
      tyreConditions: [
        { position: "front_left", condition: "replace_now", treadMm: 1.2 },
        { position: "front_right", condition: "replace_now" },
        { position: "rear_left", condition: "worn" },
        { position: "rear_right", condition: "good" },
      ],
      vehiclePhotoUrl: await uploadPhoto(author.api, "vehicle"),
      category: "hot",
      ...input,
    });
  }

  function createFollowUp(leadId: string, input: Partial<FollowUpInput> = {}, author = expert) {
    const defaults = { id: randomUUID(), mode: "call", note: "Will come on Saturday" };
    return author.api.post(`/leads/${leadId}/followups`, { ...defaults, ...input });
  }

  async function createSale(
    leadId: string,
    { quantity = 4, ...input }: Partial<SaleInput> = {},
    author = dealer,
  ): Promise<SaleDetail> {
    return author.api.post("/sales", {
      id: randomUUID(),
      leadId,
      isBrandTyre: true,
      quantity,
      tyres: Array.from({ length: quantity }, () => ({ serial: generateSerial() })),
      invoiceNumber: `GT/${generateDigits(6)}`,
      invoiceDate: getToday(),
      amount: 4200 * quantity,
      invoiceFileUrl: await uploadPhoto(author.api, "invoice"),
      ...input,
    });
  }

  /** Registers a new number and returns the pending expert. */
  async function createRegistration(input: Partial<RegistrationInput> = {}) {
    const phone = generatePhone();
    const registrantApi = await createClient(phone);
    const shopName = input.shopName ?? `Shinde Tyre Works ${suffix}`;
    await registrantApi.post("/registrations", {
      shopName,
      ownerName: `Mahesh Shinde ${suffix}`,
      address: "Old Highway, Satara",
      pincode: "415001",
      lat: 17.6805,
      lng: 74.0183,
      locationAccuracyM: 12,
      photoUrl: await uploadPhoto(registrantApi, "shop"),
      ...input,
    });
    const user = await getUser(phone);
    return { ...user, shopName, registrationId: (await user.api.get("/me")).shop.id };
  }

  return {
    suffix,
    territory,
    admin,
    leader,
    expert,
    dealer,
    secondDealer,
    createUser,
    uploadPhoto,
    createLead,
    createFollowUp,
    createSale,
    createRegistration,
  };
}
