import { isIPv6, type AddressInfo, type Socket } from "node:net";
import { networkInterfaces } from "node:os";

function httpOrigin(address: string, port: number): string {
  return `http://${isIPv6(address) ? `[${address}]` : address}:${port}`;
}

function isEveryInterface(address: string | undefined): boolean {
  return address === undefined || address === "::" || address === "0.0.0.0";
}

/** Where this machine reaches the server. */
export function localOrigin({ address, port }: AddressInfo): string {
  return httpOrigin(isEveryInterface(address) ? "localhost" : address, port);
}

/**
 * The server's address for a link that another phone will open. It comes from the socket, since a client writes
 * the Host header. A caller on loopback gets the machine's network address, if the server listens there.
 */
export function reachableOrigin(
  { localAddress = "127.0.0.1", localPort = 80 }: Pick<Socket, "localAddress" | "localPort">,
  host: string | undefined,
  interfaces = networkInterfaces,
): string {
  const called = localAddress.replace(/^::ffff:/, "");
  const onLoopback = called === "::1" || called.startsWith("127.");
  const network =
    onLoopback && isEveryInterface(host)
      ? Object.values(interfaces())
          .flat()
          .find((entry) => entry?.family === "IPv4" && !entry.internal)
      : undefined;
  return httpOrigin(network?.address ?? called, localPort);
}
