const page = (status = 200) => ({ status, data: '<html>' });
const bare = (status) => ({ status, data: '' });
const askingToWait = (status, seconds) => ({
  ...bare(status),
  headers: { 'retry-after': seconds },
});
const redirected = (reply) => ({
  ...reply,
  request: { responseURL: 'http://localhost/elsewhere' },
});

const afterStoring = (reply) => async (deliver) => deliver().then(() => reply);
const forStoredExpense = (reply) => async (deliver, kind) => {
  const real = await deliver();
  return kind === 'expenses' && real.status === 201 ? reply : real;
};

/** What the app gets for a call. `deliver` hands it to the stand-in, and null is no reply. */
export const NETWORK_FAULTS = {
  lostOnTheWay: () => null,
  replyLost: afterStoring(null),
  proxyPage: () => page(),
  ...Object.fromEntries(
    [401, 403, 404, 409, 413, 500].map((status) => [status, () => bare(status)]),
  ),
  // The API promises that a stored expense is never answered with a 422.
  422: (deliver, _kind, isStored) => (isStored() ? deliver() : bare(422)),
  errorAfterStoring: afterStoring(bare(503)),
  gatewayTimeoutAfterStoring: afterStoring(page(504)),
  storedWith204: forStoredExpense(bare(204)),
  storedWithOwnId: forStoredExpense({ status: 200, data: '{"id":9001}' }),
  failedWith200: () => ({ status: 200, data: '{"id":9001,"success":false}' }),
  storedAndRedirectedTo404: afterStoring(redirected(bare(404))),
  storedAndRedirectedTo401: afterStoring(redirected(bare(401))),
  storedAndRedirectedTo422: afterStoring(redirected(bare(422))),
  redirectedToPage: () => redirected(page()),
  redirectedTo204: () => redirected(bare(204)),
  redirectedToOtherId: () => redirected({ status: 200, data: '{"id":9001}' }),
  rateLimited: () => askingToWait(429, '1'),
  rateLimitedForLong: () => askingToWait(429, '600'),
  busy: () => askingToWait(503, '1'),
  busyAfterStoring: afterStoring(askingToWait(503, '1')),
  goesDown: () => null,
};
