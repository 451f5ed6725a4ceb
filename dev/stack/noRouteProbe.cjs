// Preloaded into Expo, which would otherwise find this machine's address by probing the network.
const network = require('lan-network');

for (const name of ['lanNetwork', 'lanNetworkSync']) {
  const find = network[name];
  network[name] = () => find({ noProbe: true, noDhcp: true });
}
