import { createDeviceServices } from "./src/services/adapters/createDeviceServices";
import { startApp } from "./src/startApp";

startApp(createDeviceServices());
