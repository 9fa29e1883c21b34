import { act, fireEvent, screen } from "@testing-library/react-native";

import { pressControl } from "../../../dev/testing/actions";
import { advanceTime, openScreen, renderApp } from "../../../dev/testing/renderApp";
import { selectToken } from "../../store/sessionSlice";

const LOCAL_FILE = { name: "photo.jpg", mimeType: "image/jpeg" };
const PHOTO = { label: "Tyre 1", attachment: { file: null, url: "/media/1.jpg" } };
const PDF = { label: "Invoice", attachment: { file: null, url: "/media/2.pdf" } };

async function openViewer(...items) {
  const { services, store } = await renderApp();
  await openScreen("PhotoViewer", { items, initialIndex: 0 });
  const layout = { width: 360, height: 600 };
  fireEvent(screen.getByTestId("gallery"), "layout", { nativeEvent: { layout } });
  return { services, headers: { Authorization: `Bearer ${selectToken(store.getState())}` } };
}

function getImageSource(label) {
  return screen.getByLabelText(label).props.source[0];
}

it("downloads a server photo with the session token", async () => {
  const { services, headers } = await openViewer(PHOTO);

  expect(getImageSource("Tyre 1")).toEqual({ uri: `${services.apiUrl}/media/1.jpg`, headers });
});

it("prefers the file on the phone to its uploaded copy", async () => {
  const attachment = { ...PHOTO.attachment, file: LOCAL_FILE };

  const { services } = await openViewer({ ...PHOTO, attachment });

  expect(getImageSource("Tyre 1")).toEqual({ uri: services.files.getUri(LOCAL_FILE) });
});

it("says when a photo does not load", async () => {
  await openViewer(PHOTO);

  fireEvent(screen.getByLabelText("Tyre 1"), "error", { nativeEvent: { error: "Offline" } });

  expect(screen.getByText(/This photo did not load/)).toBeOnTheScreen();
});

it("steps to the next proof", async () => {
  await openViewer(PHOTO, PDF);

  await pressControl("Next");

  expect(screen.getByText("2 of 2")).toBeOnTheScreen();
});

it("shows the rendered first page of a PDF", async () => {
  await openViewer(PDF);

  expect(getImageSource("Invoice").uri).toMatch(/\/media\/2\.pdf\?variant=preview$/);
});

it("requests the first page of a PDF again when it was not rendered yet", async () => {
  await openViewer(PDF);
  fireEvent(screen.getByLabelText("Invoice"), "error", { nativeEvent: { error: "404" } });

  await advanceTime(1000);

  expect(getImageSource("Invoice").uri).toMatch(/variant=preview$/);
});

it("repeats a failed download only when the connection returns", async () => {
  const { services } = await openViewer(PHOTO);
  act(() => services.connectivity.setOnline(false));
  fireEvent(screen.getByLabelText("Tyre 1"), "error", { nativeEvent: { error: "Offline" } });
  await advanceTime(1000);
  expect(screen.queryByLabelText("Tyre 1")).toBeNull();

  act(() => services.connectivity.setOnline(true));
  await advanceTime(1000);

  expect(screen.getByLabelText("Tyre 1")).toBeOnTheScreen();
});

it("opens the original PDF on the phone", async () => {
  const { services, headers } = await openViewer(PDF);

  await pressControl("Open PDF");

  expect(services.fileSharing.openedPdfs).toEqual([
    { uri: `${services.apiUrl}/media/2.pdf`, headers },
  ]);
});

it("says when a PDF does not open", async () => {
  const { services } = await openViewer(PDF);
  jest.spyOn(services.fileSharing, "openPdf").mockRejectedValue(new Error("Offline"));

  await pressControl("Open PDF");

  expect(screen.getByText(/The PDF did not open/)).toBeOnTheScreen();
});
