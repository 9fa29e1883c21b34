import { useTranslation } from "react-i18next";

import { type DealerMappingInput, useCreateDealerMappingMutation } from "../../api/generated";
import { showErrorToast } from "../../utils/errorMessages";
import { useShowSuccess } from "../useShowSuccess";

/** Returns a function that creates a mapping and reports the result in a toast. */
export function useMapDealer(): [
  mapDealer: (input: DealerMappingInput) => void,
  isPending: boolean,
] {
  const { t } = useTranslation();
  const showSuccess = useShowSuccess();
  const [createMapping, { isLoading }] = useCreateDealerMappingMutation();

  function mapDealer(dealerMappingInput: DealerMappingInput): void {
    createMapping({ dealerMappingInput })
      .unwrap()
      .then(() => showSuccess(t("common.saved")), showErrorToast);
  }

  return [mapDealer, isLoading];
}
