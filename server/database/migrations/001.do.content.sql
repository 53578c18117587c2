-- References are deferred so that one change can write its tables in any order.

create table seasons (
  year integer primary key,
  published boolean not null,
  updated_at timestamptz not null,
  -- Random, not counted: a restored backup must never repeat a version with other content.
  content_version uuid not null default gen_random_uuid(),
  live_version uuid not null default gen_random_uuid()
);

-- What the source said at the last import, to tell its changes from the operator's.
create table imports (
  year integer primary key references seasons on delete cascade,
  source jsonb not null
);

create table circuits (
  year integer not null references seasons,
  id text not null,
  name text not null,
  lat double precision not null check (lat between -90 and 90),
  lng double precision not null check (lng between -180 and 180),
  length_km double precision,
  race_distance_km double precision,
  laps integer,
  lap_record_ms integer,
  lap_record_driver text,
  lap_record_year integer,
  photo_urls jsonb not null,
  time_zone text,
  first_held integer,
  locality text,
  country_code text,
  outline jsonb,
  primary key (year, id),
  check (lat <> 0 or lng <> 0)
);

-- Here and in drivers, career figures stop before this season. Its own are added from its results.
create table teams (
  year integer not null references seasons,
  id text not null,
  name text not null,
  base text,
  chassis text,
  engine text,
  tyres text,
  debut_year integer,
  titles integer not null,
  wins integer not null,
  poles integer not null,
  driver_ids jsonb not null,
  logo_url text,
  primary key (year, id)
);

create table drivers (
  year integer not null references seasons,
  id text not null,
  code text,
  number integer,
  first_name text not null,
  last_name text not null,
  nationality text,
  team_id text,
  titles integer not null,
  starts integer not null,
  poles integer not null,
  podiums integer not null,
  wins integer not null,
  previous_teams jsonb not null,
  birth_date date,
  photo_url text,
  primary key (year, id),
  foreign key (year, team_id) references teams deferrable initially deferred
);

create table events (
  year integer not null references seasons,
  id text not null,
  season integer not null check (season = year),
  round integer not null,
  name text not null,
  country_code text,
  circuit_id text not null,
  start_date date,
  end_date date,
  cancelled boolean not null,
  pole_driver_id text,
  primary key (year, id),
  foreign key (year, circuit_id) references circuits deferrable initially deferred,
  foreign key (year, pole_driver_id) references drivers deferrable initially deferred
);

create table sessions (
  year integer not null references seasons,
  -- Live rows and calendar entries name a session without its year.
  id text not null unique,
  event_id text not null,
  type text not null,
  start_utc timestamptz not null,
  duration_min integer not null,
  status text,
  status_set_at timestamptz,
  revision integer not null,
  primary key (year, id),
  foreign key (year, event_id) references events deferrable initially deferred
);

create table results (
  year integer not null,
  session_id text not null,
  driver_id text not null,
  team_id text,
  position integer,
  status text not null,
  time_ms integer,
  gap_ms integer,
  gap_laps integer,
  laps integer,
  q1_ms integer,
  q2_ms integer,
  q3_ms integer,
  points double precision not null,
  -- Cars with no position have an order too.
  ordinal integer not null,
  primary key (year, session_id, driver_id),
  foreign key (year, session_id) references sessions deferrable initially deferred,
  foreign key (year, driver_id) references drivers deferrable initially deferred,
  foreign key (year, team_id) references teams deferrable initially deferred
);

-- Earlier seasons of this season's drivers and teams.
create table season_stats (
  year integer not null references seasons,
  subject_type text not null,
  subject_id text not null,
  season integer not null check (season < year),
  starts integer not null,
  wins integer not null,
  poles integer not null,
  podiums integer not null,
  points double precision,
  best_finish integer,
  primary key (year, subject_type, subject_id, season)
);

create table flags (
  id text primary key,
  name text not null,
  colour_hex text not null,
  meaning text not null,
  ordinal integer not null
);

create table rule_topics (
  year integer not null references seasons,
  id text not null,
  season integer not null check (season = year),
  category text not null,
  title text not null,
  body_markdown text not null,
  "order" integer not null,
  primary key (year, id)
);

create table live_positions (
  year integer not null,
  session_id text not null,
  driver_id text not null,
  position integer not null,
  gap_ms integer,
  lap integer,
  updated_at timestamptz not null,
  primary key (session_id, driver_id),
  foreign key (year, session_id) references sessions on delete cascade,
  foreign key (year, driver_id) references drivers on delete cascade
);
