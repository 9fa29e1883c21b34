import type { ApiError } from "../../api/apiError";
import type { SaleInput } from "../../sync/outboxEntry";
import type { Attachment } from "../../types/attachment";
import { getToday } from "../dates";

export const MAX_QUANTITY = 10;
export const MAX_PHOTOS_PER_TYRE = 4;

export interface TyreValues {
  serial: string;
  photos: Attachment[];
}

export interface SaleFormValues {
  isBrandTyre: boolean;
  quantity: number;
  /** Always `MAX_QUANTITY` long, so that lowering `quantity` hides tyres without erasing them. */
  tyres: TyreValues[];
  invoiceNumber: string;
  invoiceDate: string;
  amount: string;
  invoiceFile: Attachment | null;
}

function padTyres(tyres: TyreValues[]): TyreValues[] {
  return Array.from(
    { length: MAX_QUANTITY },
    (_, index) => tyres[index] ?? { serial: "", photos: [] },
  );
}

export function createEmptySaleValues(): SaleFormValues {
  return {
    isBrandTyre: true,
    quantity: 1,
    tyres: padTyres([]),
    invoiceNumber: "",
    invoiceDate: getToday(),
    amount: "",
    invoiceFile: null,
  };
}

/** Prefills the form from `sale`, omitting the attachment that `error` names, if any. */
export function toSaleFormValues(sale: SaleInput, error?: ApiError | null): SaleFormValues {
  const invalidField = error?.params.field;
  const tyres = sale.tyres.map(({ serial, photos }, tyreIndex) => ({
    serial: serial ?? "",
    photos: photos.filter((_, index) => invalidField !== `tyres.${tyreIndex}.photoUrls.${index}`),
  }));
  return {
    isBrandTyre: sale.isBrandTyre,
    quantity: sale.quantity,
    tyres: padTyres(tyres),
    invoiceNumber: sale.invoiceNumber,
    invoiceDate: sale.invoiceDate,
    amount: sale.amount.toFixed(Number.isInteger(sale.amount) ? 0 : 2),
    invoiceFile: invalidField === "invoiceFileUrl" ? null : sale.invoiceFile,
  };
}

/** Returns the form field that displays errors about `path`, a request or form value path. */
export function getErrorFieldName(path: string): string {
  return path.replace(/^(tyres\.\d+).*/, "$1.serial").replace(/^invoiceFileUrl$/, "invoiceFile");
}
