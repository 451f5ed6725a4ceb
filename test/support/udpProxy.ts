// A way to a UDP port on this machine that a test can cut.
import { createSocket } from 'node:dgram';
import { once } from 'node:events';

const HERE = '127.0.0.1';

export async function openUdpProxy(farPort) {
  const near = createSocket('udp4');
  const farOf = new Map();
  let isUp = true;

  near.on('message', (packet, { port, address }) => {
    const sender = `${address}:${port}`;
    if (!farOf.has(sender)) {
      const far = createSocket('udp4').bind(0, HERE);
      farOf.set(
        sender,
        far.on('message', (reply) => isUp && near.send(reply, port, address)),
      );
    }
    if (isUp) farOf.get(sender).send(packet, farPort, HERE);
  });
  await once(near.bind(0, HERE), 'listening');

  return {
    port: near.address().port,
    setUp: (isNowUp) => (isUp = isNowUp),
    close: () => [near, ...farOf.values()].forEach((socket) => socket.close()),
  };
}
