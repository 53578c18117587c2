const WRITE_LOCK = 19500513;

/** Runs `work` in a transaction, one at a time across all backends of the database. */
export const inWriteTransaction = (database, work) =>
  database.transaction(async transaction => {
    await transaction.query('select pg_advisory_xact_lock($1)', [WRITE_LOCK]);
    return work(transaction);
  });
