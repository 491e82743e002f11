import type { ServerContext } from '../context';
import { inTransaction } from '../database/pool';
import { DONE, type Handlers } from '../http/handlers';
import { deleteAccount } from './deleteAccount';

export function accountRoutes({ pool, secret }: ServerContext): Handlers<'deleteAccount'> {
  return {
    deleteAccount: ({ actor }) =>
      inTransaction(pool, (db) => deleteAccount(db, secret, actor)).then(() => DONE),
  };
}
