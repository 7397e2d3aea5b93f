import { createLog, withoutQuery } from "./log";
import { startServer } from "./server";
import { readSettings } from "./settings";

try {
  const settings = readSettings(process.env);
  const log = createLog(settings.LOG_LEVEL);
  const server = await startServer(settings, log);
  for (const signal of ["SIGTERM", "SIGINT"])
    process.on(signal, () => server.stop().then(() => process.exit(0)));
  log.info({ url: server.url }, "Island Setup is ready");
} catch (error) {
  const { message, code } = withoutQuery(error);
  console.error(`Island Setup cannot start. ${message || code}`);
  process.exit(1);
}
