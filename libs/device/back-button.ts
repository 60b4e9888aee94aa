import type { BackTarget } from './contracts';

/** A phone's Back already goes through the router. */
export const connectBackButton = (_router: BackTarget): void => undefined;
