const DRAIN_TIMEOUT_MS = 10_000;

/** Listens until SIGTERM or SIGINT, then finishes the requests in progress and closes `app`. */
export async function startServer(app, { host, port }) {
  let isDraining = false;

  // A keep-alive connection would otherwise hold the server open after its last response.
  app.addHook('onSend', async (_request, reply) => {
    if (isDraining) reply.header('connection', 'close');
  });

  async function drainRequests(signal) {
    if (isDraining) return;
    isDraining = true;
    app.log.info(`Received ${signal}, draining requests`);
    setTimeout(() => app.server.closeAllConnections(), DRAIN_TIMEOUT_MS).unref();
    await app.close();
  }

  process.on('SIGTERM', drainRequests);
  process.on('SIGINT', drainRequests);
  await app.listen({ host, port });
}
