export async function loadLiveRows(database, sessionId) {
  const {rows} = await database.query(
    `select session_id as "sessionId", driver_id as "driverId", position, gap_ms as "gapMs", lap, updated_at as "updatedAt"
     from live_positions where session_id = $1 order by position`,
    [sessionId],
  );
  return rows;
}

/** What a write of live rows needs to know of its session; undefined for an unknown one. */
export async function loadLiveSession(transaction, sessionId) {
  const {rows} = await transaction.query(
    `select s.id, s.year, s.status, s.status_set_at as "statusSetAt",
       s.start_utc + s.duration_min * interval '1 minute' as "end",
       e.cancelled or s.status is not distinct from 'cancelled' as cancelled,
       array(select id from drivers where year = s.year) as "driverIds"
     from sessions s join events e on (e.year, e.id) = (s.year, s.event_id) where s.id = $1`,
    [sessionId],
  );
  return rows[0];
}

export async function replaceLiveRows(transaction, session, rows, at) {
  await transaction.query('delete from live_positions where session_id = $1', [
    session.id,
  ]);
  await transaction.query(
    `insert into live_positions (year, session_id, driver_id, position, gap_ms, lap, updated_at)
     select $1, $2, *, $3 from json_to_recordset($4::text::json) as given("driverId" text, position integer, "gapMs" integer, lap integer)`,
    [session.year, session.id, at, JSON.stringify(rows)],
  );
  await transaction.query(
    'update seasons set live_version = default where year = $1',
    [session.year],
  );
}

/** Only a status that is new to fans changes the season, so a feed costs them no downloads. */
export async function markLive(transaction, session, {at, isNews}) {
  await transaction.query(
    `update sessions set status = 'live', status_set_at = $2 where id = $1`,
    [session.id, at],
  );
  if (isNews) {
    await transaction.query(
      'update seasons set content_version = default, updated_at = $2 where year = $1',
      [session.year, at],
    );
  }
}
