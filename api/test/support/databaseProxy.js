import { once } from 'node:events';
import net from 'node:net';
import pg from 'pg';

function getServerAddress(databaseUrl) {
  const { host, port } = new pg.Client(databaseUrl);
  return host.startsWith('/') ? { path: `${host}/.s.PGSQL.${port}` } : { host, port };
}

/** A loopback TCP proxy that lets a test take a database away without stopping its server. */
export async function startDatabaseProxy(databaseUrl) {
  const sockets = new Set();
  const server = net.createServer((clientSocket) => {
    const serverSocket = net.connect(getServerAddress(databaseUrl));
    for (const [source, target] of [
      [clientSocket, serverSocket],
      [serverSocket, clientSocket],
    ]) {
      sockets.add(source);
      source.on('error', () => target.destroy()).pipe(target);
    }
  });

  const listen = (port) => once(server.listen(port, '127.0.0.1'), 'listening');
  await listen(0);
  const { port } = server.address();

  return {
    url: Object.assign(new URL(databaseUrl), { host: `127.0.0.1:${port}`, search: '' }).href,
    /** Open connections stay open, but carry no more data. */
    stall: () => sockets.forEach((socket) => socket.unpipe()),
    /** Drops every connection and refuses new ones until `restart`. */
    async stop() {
      sockets.forEach((socket) => socket.destroy());
      await new Promise((resolve) => server.close(resolve));
    },
    restart: () => listen(port),
  };
}
