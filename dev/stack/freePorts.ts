// Refuses to start on a block of ports that something else holds.
import { once } from 'node:events';
import { createServer } from 'node:net';
import type { Ports } from '../ports';

export async function demandFreePorts(host: string, ports: Ports): Promise<void> {
  for (const port of Object.values(ports)) {
    const probe = createServer().listen(port, host);
    await once(probe, 'listening').catch(() => {
      throw new Error(
        `Port ${port} is in use. Stop what holds it, or move the block with ISTIKAN_PORT.`,
      );
    });
    await once(probe.close(), 'close');
  }
}
