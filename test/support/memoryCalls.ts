// Call tools that only keep count. A test speaks for the network through each link's `events`.
export const ADDRESS = 'candidate:1 1 udp 1 192.0.2.7 9 typ host';

export function createMemoryCallTools() {
  const links = new Set();
  const sounding = [];
  const sound = (name) => {
    sounding.push(name);
    return () => sounding.splice(sounding.indexOf(name), 1);
  };

  function open({ role }, _iceServers, events) {
    const signal = () => events.onSignal({ round: 1, sdp: role, candidates: [ADDRESS] });
    const link = {
      events,
      isListening: false,
      camera: null,
      heard: null,
      receive(theirs) {
        link.heard = theirs;
        signal();
      },
      restartIce() {},
      openMicrophone: () => (link.isListening = true),
      setMuted() {},
      setCamera: (facing) => (link.camera = facing),
      close: () => links.delete(link),
    };
    links.add(link);
    if (role === 'caller') signal();
    return link;
  }

  return { links, sounding, media: { open }, audio: { play: sound, route: sound } };
}
