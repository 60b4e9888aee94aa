import type { Account } from './accounts';
import type { Tx } from './database';
import { accounts } from './schema';

export const readEveryAccount = (tx: Tx): Promise<Account[]> => tx.select().from(accounts).all();
