import type * as Api from "../../src/api/generated";
import { addSale } from "../../src/sync/leadChanges";
import { mergeListItems } from "../../src/sync/listMerging";
import { buildDashboard, buildSale } from "./factories";
import type { FakeDatabase } from "./FakeDatabase";
import { listLeads, updateLead } from "./leadRoutes";
import {
  getPage,
  getRecord,
  HttpError,
  storeRecord,
  updateRecord,
  type FakeRequest,
  type Routes,
} from "./routing";

const EMPTY_CSV = "\uFEFF";
const EMPTY_REPORT: Api.Report = {
  totals: { leadCount: 0, wonCount: 0, lostCount: 0, conversionPercent: null, points: 0 },
  trendInterval: "day",
  trend: [],
  territories: [],
  topExperts: [],
};

/** Points, team figures and reports need the server's rules, so they are empty unless scripted. */
export function createSaleRoutes(database: FakeDatabase): Routes {
  const { sales } = database;

  function listSales({ status, sort }: Api.ListSalesApiArg): Api.SaleDetail[] {
    return mergeListItems(
      [],
      [...sales.values()].filter((sale) => !status || sale.status === status),
      sort,
    );
  }

  function createSale({ body, account }: FakeRequest<Api.SaleInput>): Api.SaleDetail {
    const lead = getRecord(database.leads, body.leadId);
    database.checkMedia(body.invoiceFileUrl, "invoiceFileUrl");
    const sale = buildSale({
      ...body,
      tyres: body.tyres.map(({ serial = null, photoUrls = [] }) => ({ serial, photoUrls })),
      customerName: lead.customerName,
      regNumber: lead.regNumber,
      recordedById: account.id,
      recordedByName: account.name,
      createdAt: database.readClock(),
    });
    updateLead(database, lead.id, addSale(lead, sale));
    return storeRecord(sales, sale);
  }

  function getDashboard(): Api.Dashboard {
    const countLeads = (filters: Api.ListLeadsApiArg): number =>
      listLeads(database, { isClosed: false, ...filters }).length;
    const countSales = (status: Api.SaleStatus): number => listSales({ status }).length;
    return buildDashboard({
      leads: {
        open: countLeads({}),
        closed: countLeads({ isClosed: true }),
        hot: countLeads({ category: "hot" }),
        warm: countLeads({ category: "warm" }),
        cold: countLeads({ category: "cold" }),
        needsDealer: countLeads({ needsDealer: true }),
      },
      followUps: {
        due: countLeads({ followUp: "due" }),
        overdue: countLeads({ followUp: "overdue" }),
      },
      sales: {
        pending: countSales("pending"),
        approved: countSales("approved"),
        rejected: countSales("rejected"),
      },
    });
  }

  return {
    "GET /dashboard": getDashboard,
    "GET /sales": ({ query }) => getPage(listSales(query), query),
    "POST /sales": (request) => database.createOnce(request, () => createSale(request)),
    "GET /sales/serial-check": (): Api.SerialCheckResult => ({ isDuplicate: false }),
    "GET /sales/{id}": ({ params }) => getRecord(sales, params.id),
    "POST /sales/{id}/review": ({ params, body }: FakeRequest<Api.SaleReviewInput>) =>
      updateRecord(sales, params.id, {
        status: body.decision === "approve" ? "approved" : "rejected",
        rejectReason: body.reason ?? null,
        reviewedAt: database.readClock(),
        allowedActions: [],
      }),
    "POST /sales/{id}/reversal": ({ params, body }: FakeRequest<Api.ReversalInput>) =>
      updateRecord(sales, params.id, {
        isReversed: true,
        reversal: { reason: body.reason, createdAt: database.readClock() },
        allowedActions: [],
      }),
    "GET /points": (): Api.LedgerPage => ({
      ...buildDashboard().points,
      ...getPage([]),
      monthTotals: [],
    }),
    "GET /team/experts": () => getPage([]),
    "GET /team/experts/{id}": () => {
      throw new HttpError(404, "not_found");
    },
    "GET /team/dealers": (): Api.TeamDealerList => ({ items: [] }),
    "GET /reports": ({ query }: FakeRequest) => (query.format === "csv" ? EMPTY_CSV : EMPTY_REPORT),
    "GET /reports/ledger": () => EMPTY_CSV,
  };
}
