import { act, screen } from "@testing-library/react-native";
import { Image } from "expo-image";

import { advanceTime, openScreen, renderApp } from "../../../dev/testing/renderApp";

test("the thumbnail of a PDF is requested again after each failure", async () => {
  const { api } = await renderApp();
  const sale = api.addSale({ invoiceFileUrl: "/media/1.pdf" });
  await openScreen("SaleDetail", { saleId: sale.id });

  for (const delayMs of [1000, 2000]) {
    const { instance: failedImage, props } = screen.UNSAFE_getByType(Image);
    act(() => props.onError({ error: "404" }));
    await advanceTime(delayMs);

    const isRemounted = screen.UNSAFE_getByType(Image).instance !== failedImage;
    expect(isRemounted).toBe(true);
  }
});
