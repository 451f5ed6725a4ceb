// Serves the functions in the current folder on loopback, as Cloud Functions would: one instance,
// with the body parsed and kept raw. Everything comes from that folder's own packages.
const { createRequire } = require('node:module');

const requireThere = createRequire(`${process.cwd()}/`);
const functions = requireThere('./');
const express = requireThere('express');

const listener = express()
  .use(express.json({ verify: (request, _, bytes) => (request.rawBody = bytes) }))
  .post('/:name', (request, response) => functions[request.params.name](request, response))
  .listen(0, '127.0.0.1', () =>
    process.send({ port: listener.address().port, loadedFiles: Object.keys(require.cache) }),
  );
process.on('disconnect', () => process.exit());
