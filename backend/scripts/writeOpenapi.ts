import { writeFileSync } from "node:fs";
import { OPENAPI_FILE, openApiText } from "../src/routes/openapi";

writeFileSync(OPENAPI_FILE, openApiText());
