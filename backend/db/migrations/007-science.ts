export default `
create table taxa (
  id integer primary key,
  scientific_name text not null,
  common_name text
);

create table projects (
  id text primary key,
  title text not null,
  description text not null,
  taxon_ids integer[] not null,
  active boolean not null
);

create table project_memberships (
  user_id uuid not null references users on delete cascade,
  project_id text not null references projects on delete cascade,
  joined_at timestamptz not null,
  primary key (user_id, project_id)
);

create table observations (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  project_id text not null references projects,
  taxon_id integer not null,
  taxon_name text not null,
  scientific_name text not null,
  count integer not null check (count > 0),
  observed_at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  notes text not null,
  received_at timestamptz not null
);
create index on observations (user_id);
create index on observations (project_id);

create table photos (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  observation_id uuid references observations on delete cascade,
  sort_index integer,
  upload_hash bytea not null,
  image bytea not null,
  thumbnail bytea not null,
  uploaded_at timestamptz not null
);
create index on photos (user_id, uploaded_at);
create index on photos (observation_id);
`;
