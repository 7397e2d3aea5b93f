import { once } from "node:events";
import { connect, createServer, type AddressInfo, type Socket } from "node:net";

/** Stands between the server and the tests' PostgreSQL. "down" drops connections, and "silent" swallows bytes. */
export async function startOutageProxy(databaseUrl: string) {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: "up" | "down" | "silent" = "up";

  function forward(from: Socket, to: Socket): void {
    sockets.add(from);
    from.on("data", (chunk) => state === "up" && to.write(chunk));
    from.on("error", () => to.destroy());
    from.on("close", () => sockets.delete(from) && to.destroy());
  }

  const proxy = createServer((client) => {
    if (state === "down") return void client.resetAndDestroy();
    const database = connect(Number(port || 5432), hostname);
    forward(client, database);
    forward(database, client);
  });
  await once(proxy.listen(0, "127.0.0.1").unref(), "listening");

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${(proxy.address() as AddressInfo).port}`;
  return {
    url: url.href,
    become(next: typeof state): void {
      state = next;
      if (next === "down") for (const socket of sockets) socket.destroy();
    },
  };
}
