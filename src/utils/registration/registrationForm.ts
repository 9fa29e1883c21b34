import { t } from "i18next";
import { z } from "zod";

import type { ShopDetail } from "../../api/generated";
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from "../../constants/limits";
import type { Attachment } from "../../types/attachment";
import { toServerAttachment } from "../attachments";
import {
  createNonNullSchema,
  createOptionalParsedSchema,
  createParsedSchema,
  createRequiredTextSchema,
} from "../fieldSchemas";
import { formatNationalPhone } from "../formatValues";
import { parsePhone, parsePincode } from "../inputParsers";
import type { ShopLocation } from "./shopLocation";

export const registrationSchema = z.object({
  shopName: createRequiredTextSchema(MAX_NAME_LENGTH),
  ownerName: createRequiredTextSchema(MAX_NAME_LENGTH),
  address: createRequiredTextSchema(MAX_NOTE_LENGTH),
  pincode: createParsedSchema(parsePincode, () => t("errors.invalid_pincode")),
  secondaryPhone: createOptionalParsedSchema(parsePhone, () => t("errors.invalid_phone")),
  location: createNonNullSchema<ShopLocation>(() => t("location.required")),
  photo: createNonNullSchema<Attachment>(() => t("registration.photoRequired")),
});

export type RegistrationFormValues = z.input<typeof registrationSchema>;
export type ValidRegistration = z.output<typeof registrationSchema>;

const EMPTY_VALUES: RegistrationFormValues = {
  shopName: "",
  ownerName: "",
  address: "",
  pincode: "",
  secondaryPhone: "",
  location: null,
  photo: null,
};

const FIELD_NAMES_BY_SERVER_FIELD: Record<string, keyof RegistrationFormValues> = {
  lat: "location",
  lng: "location",
  locationAccuracyM: "location",
  photoUrl: "photo",
};

export function toRegistrationFormValues(shop: ShopDetail | null): RegistrationFormValues {
  if (!shop) return EMPTY_VALUES;
  const { lat, lng, locationAccuracyM, isLocationManual } = shop;
  return {
    shopName: shop.shopName,
    ownerName: shop.ownerName,
    address: shop.address,
    pincode: shop.pincode,
    secondaryPhone: shop.secondaryPhone ? formatNationalPhone(shop.secondaryPhone) : "",
    location: { lat, lng, locationAccuracyM, isLocationManual },
    photo: toServerAttachment(shop.photoUrl),
  };
}

export function getRegistrationFieldName(serverField: string): string {
  return FIELD_NAMES_BY_SERVER_FIELD[serverField] ?? serverField;
}
