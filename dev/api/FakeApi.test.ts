import openApi from "../../server/openapi.json";
import { FakeApi } from "./FakeApi";

/** The image loader, the browser and the WebSocket client request these, not axios. */
const NON_AXIOS_ROUTES = ["GET /media/{id}", "GET /privacy", "GET /live"];

it("has exactly the routes of the server's OpenAPI file", () => {
  const serverRoutes = Object.entries(openApi.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map(
      (method) => `${method.toUpperCase()} ${path.replace(/{\w+}/, "{id}")}`,
    ),
  );

  const fakeRoutes = [...Object.keys(new FakeApi().routes), ...NON_AXIOS_ROUTES];

  expect(fakeRoutes.sort()).toEqual(serverRoutes.sort());
});
