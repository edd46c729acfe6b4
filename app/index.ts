import { start } from "./App";
import { createPlatformServices } from "./src/services/platformServices";

start(createPlatformServices());
