import { start } from "@jalon/app/App";
import { createPlatformServices } from "@jalon/app/src/services/platformServices";

start(createPlatformServices());
