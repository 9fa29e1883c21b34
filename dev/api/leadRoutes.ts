import type * as Api from "../../src/api/generated";
import { addFollowUp } from "../../src/sync/leadChanges";
import { createLeadPredicate } from "../../src/sync/leadFilters";
import { mergeListItems } from "../../src/sync/listMerging";
import { buildFollowUp, buildLead } from "./factories";
import type { FakeDatabase } from "./FakeDatabase";
import {
  getPage,
  getRecord,
  storeRecord,
  updateRecord,
  type FakeRequest,
  type Routes,
} from "./routing";

export function listLeads({ leads }: FakeDatabase, query: Api.ListLeadsApiArg): Api.LeadDetail[] {
  return mergeListItems([], [...leads.values()].filter(createLeadPredicate(query)), query.sort);
}

export function updateLead(
  database: FakeDatabase,
  id: string,
  changes: Partial<Api.LeadDetail>,
): Api.LeadDetail {
  return updateRecord(database.leads, id, { ...changes, updatedAt: database.readClock() });
}

export function createLeadRoutes(database: FakeDatabase): Routes {
  const { leads } = database;

  function createLead({ body, account }: FakeRequest<Api.LeadInput>): Api.LeadDetail {
    database.checkMedia(body.vehiclePhotoUrl, "vehiclePhotoUrl");
    const createdAt = database.readClock();
    const tyreConditions = body.tyreConditions.map((tyre) => ({ treadMm: null, ...tyre }));
    const author = { expertId: account.id, expertName: account.name };
    return storeRecord(
      leads,
      buildLead({ ...body, ...author, tyreConditions, createdAt, updatedAt: createdAt }),
    );
  }

  function createFollowUp({ params, body, account }: FakeRequest<Api.FollowUpInput>): Api.FollowUp {
    const lead = getRecord(leads, params.id);
    const author = { authorId: account.id, authorName: account.name };
    const followUp = buildFollowUp({
      ...body,
      ...author,
      leadId: lead.id,
      createdAt: database.readClock(),
    });
    updateLead(database, lead.id, addFollowUp(lead, followUp));
    return followUp;
  }

  return {
    "GET /leads": ({ query }) => getPage(listLeads(database, query), query),
    "POST /leads": (request) => database.createOnce(request, () => createLead(request)),
    "POST /leads/duplicate-check": (): Api.DuplicateCheckResult => ({ isDuplicate: false }),
    "GET /leads/versions": (): Api.LeadVersionList => ({
      items: listLeads(database, { isClosed: false }).map(({ id, updatedAt }) => ({
        id,
        updatedAt,
      })),
    }),
    "GET /leads/details": ({
      query,
    }: FakeRequest<never, Api.ListLeadDetailsApiArg>): Api.LeadDetailList => ({
      items: query.id.flatMap((id) => leads.get(id) ?? []),
    }),
    "GET /leads/{id}": ({ params }) => getRecord(leads, params.id),
    "PATCH /leads/{id}": ({ params, body }) => updateLead(database, params.id, body),
    "POST /leads/{id}/allotment": ({ params, body }) => updateLead(database, params.id, body),
    "POST /leads/{id}/closure": ({ params, body }: FakeRequest<Api.ClosureInput>) =>
      updateLead(database, params.id, { status: "lost", lostReason: body.reason }),
    "POST /leads/{id}/reopening": ({ params }) =>
      updateLead(database, params.id, { status: "open", lostReason: null }),
    "POST /leads/{id}/followups": (request) =>
      database.createOnce(request, () => createFollowUp(request)),
  };
}
