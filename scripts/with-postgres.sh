#!/usr/bin/env bash
# Runs a command beside a throwaway PostgreSQL server, named by TEST_POSTGRES_URL.
set -euo pipefail

bin=$(ls -d /usr/lib/postgresql/*/bin 2>/dev/null | sort -V | tail -n 1 || true)
[ -x "$bin/initdb" ] || bin=$(pg_config --bindir)
folder=$(mktemp -d /tmp/f1-postgres.XXXXXX)
port=$(node -e "const s = require('net').createServer().listen(0, '127.0.0.1', () => { console.log(String(s.address().port)); s.close(); })")

# PostgreSQL refuses to run as root.
as=""
if [ "$(id -u)" = 0 ]; then
  chown postgres "$folder"
  as="runuser -u postgres --"
fi

export TEST_POSTGRES_URL="postgres://postgres@127.0.0.1:$port/postgres"
export TEST_POSTGRES_CONTROL="cd / && $as $bin/pg_ctl -w -D $folder/data -l $folder/log -o '-p $port -h 127.0.0.1 -k $folder'"
trap '(eval "$TEST_POSTGRES_CONTROL stop -m immediate") >/dev/null || true; rm -rf "$folder"' EXIT

(cd / && $as "$bin/initdb" -D "$folder/data" -U postgres -A trust -E UTF8 --locale=C --no-sync) >/dev/null
(eval "$TEST_POSTGRES_CONTROL start") >/dev/null
"$@"
