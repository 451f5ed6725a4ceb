// In a browser and on a phone, Firestore listens over a web channel.
import {
  createWebChannelTransport,
  WebChannel,
  type WebChannelTransport,
} from '@firebase/webchannel-wrapper/webchannel-blob';
import { once } from 'es-toolkit/function';
import {
  createListenWorkaround,
  type ListenRequest,
  type ListenResponse,
} from './listenWorkaround';

function mended(channel: WebChannel): WebChannel {
  let onMessage: ((event: unknown) => void) | undefined;
  const listening = createListenWorkaround(
    (request) => channel.send(request),
    (response) => onMessage?.({ data: [response] }),
  );
  channel.listen(WebChannel.EventType.MESSAGE, (event) =>
    listening.hear((event as { data: [ListenResponse] }).data[0]),
  );
  return {
    open: () => channel.open(),
    send: (request) => listening.send(request as ListenRequest),
    listen(type, listener) {
      if (type === WebChannel.EventType.MESSAGE) onMessage = listener;
      else channel.listen(type, listener);
    },
    close() {
      listening.close();
      channel.close();
    },
  };
}

export const patchWebChannels = once((): void => {
  const transport = createWebChannelTransport();
  const create = transport.createWebChannel.bind(transport);
  (Object.getPrototypeOf(transport) as WebChannelTransport).createWebChannel = (url, options) =>
    url.endsWith('/Listen/channel') ? mended(create(url, options)) : create(url, options);
});
