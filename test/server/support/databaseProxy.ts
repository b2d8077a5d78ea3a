import {once} from 'node:events';
import {type AddressInfo, connect, createServer, type Socket} from 'node:net';

import {Client} from 'pg';

/** A loopback TCP proxy in front of a test database, with which a test injects network faults. */
export async function startDatabaseProxy(databaseUrl: string) {
  const {host, port, user = '', password, database} = new Client(databaseUrl);
  const sockets = new Set<Socket>();
  const server = createServer(clientSocket => {
    const databaseSocket = host.startsWith('/') ? connect(`${host}/.s.PGSQL.${port}`) : connect(port, host);
    for (const [source, destination] of [
      [clientSocket, databaseSocket],
      [databaseSocket, clientSocket],
    ]) {
      sockets.add(source);
      source.setNoDelay().pipe(destination);
      source.on('error', () => destination.destroy()).on('close', () => sockets.delete(source));
    }
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const proxyPort = (server.address() as AddressInfo).port;
  const cutConnections = () => sockets.forEach(socket => socket.destroy());

  return {
    url: `postgresql://${encodeURIComponent(user)}:${encodeURIComponent(password ?? '')}@127.0.0.1:${proxyPort}/${database}`,
    cutConnections,
    /** Open connections stay open but carry no more data. */
    stallConnections: () => sockets.forEach(socket => socket.unpipe()),
    async stop() {
      cutConnections();
      await once(server.close(), 'close');
    },
    restart: () => once(server.listen(proxyPort, '127.0.0.1'), 'listening'),
  };
}
