import { once } from "node:events";
import { connect, createServer } from "node:net";

/** Starts a loopback proxy to the PostgreSQL server of `databaseUrl`, to simulate its outages. */
export async function startDatabaseProxy(databaseUrl) {
  const { hostname, port: targetPort } = new URL(databaseUrl);
  const sockets = new Set();
  let isSilent = false;

  function forwardData(source, destination) {
    sockets.add(source);
    source.on("data", (data) => isSilent || destination.write(data));
    source.on("error", () => source.destroy());
    source.on("close", () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const server = createServer({ noDelay: true }, (client) => {
    const upstream = connect({ host: hostname, port: targetPort || 5432, noDelay: true });
    forwardData(client, upstream);
    forwardData(upstream, client);
  });
  await once(server.listen(0, "127.0.0.1"), "listening");
  const { port } = server.address();

  /** Drops the open connections and refuses new ones, as a stopped server does. */
  async function stopProxy() {
    if (!server.listening) return;
    server.close();
    for (const socket of sockets) socket.destroy();
    await once(server, "close");
  }

  return {
    databaseUrl: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}` }).href,
    stopProxy,
    /** Keeps the connections open and discards their data, as a network partition does. */
    discardData() {
      isSilent = true;
    },
    async restartProxy() {
      await stopProxy();
      isSilent = false;
      await once(server.listen(port, "127.0.0.1"), "listening");
    },
  };
}
