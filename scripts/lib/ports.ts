import {once} from 'node:events';
import {createServer} from 'node:net';
import {mapValues} from 'es-toolkit';

export const HOST = '127.0.0.1';

/** They differ, so that tests can run beside the demo. */
export const DEMO_PORT_BASE = 7300;
const TEST_PORT_BASE = 7400;

const offsets = {
  web: 0,
  secondWeb: 1,
  auth: 2,
  firestore: 3,
  functions: 4,
  websocket: 5,
  hub: 6,
  logging: 7,
  eventarc: 8,
  tasks: 9,
};

export type Ports = Record<keyof typeof offsets, number>;

export function portsFrom(base: number): Ports {
  return mapValues(offsets, offset => base + offset);
}

/** Ten ports in a row, from DDR_PORT_BASE when it is set. */
export function stackPorts(defaultBase = TEST_PORT_BASE): Ports {
  const base = Number(process.env.DDR_PORT_BASE || defaultBase);
  if (!Number.isInteger(base) || base < 1024 || base > 65500)
    throw new Error('DDR_PORT_BASE must be a whole number from 1024 to 65500.');
  return portsFrom(base);
}

export async function assertFree(ports: readonly number[]): Promise<void> {
  for (const port of ports) {
    const server = createServer().listen(port, HOST);
    await once(server, 'listening').catch(() => {
      throw new Error(
        `Port ${port} is in use. Free it, or set DDR_PORT_BASE to the first of ten free ports.`,
      );
    });
    await once(server.close(), 'close');
  }
}
