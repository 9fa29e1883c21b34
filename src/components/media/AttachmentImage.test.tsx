import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { advanceTime, openScreen, renderApp } from "../../../dev/testing/renderApp";

test("the thumbnail of a PDF that was not rendered yet is requested again", async () => {
  const { api } = await renderApp();
  const sale = api.addSale({ invoiceFileUrl: "/media/1.pdf" });
  await openScreen("SaleDetail", { saleId: sale.id });
  const { instance: failedImage, props } = screen.UNSAFE_getByType(Image);

  act(() => props.onError({ error: "404" }));
  await advanceTime(1000);

  const isRemounted = screen.UNSAFE_getByType(Image).instance !== failedImage;
  expect(isRemounted).toBe(true);
});
