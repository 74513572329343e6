export default `
create table places (
  id text primary key,
  type text not null,
  name text not null,
  town text,
  county text,
  lat double precision not null,
  lng double precision not null,
  geometry jsonb,
  hours text,
  phone text,
  amenities text[] not null,
  updated_at timestamptz not null
);

create table place_sources (
  place_id text primary key references places on delete cascade,
  codes text[] not null,
  towns text[] not null,
  listed_type text
);

create table stockings (
  id integer generated always as identity primary key,
  place_id text not null references places on delete cascade,
  species text not null,
  count integer not null check (count > 0),
  size_inches double precision,
  date date not null
);
create index on stockings (place_id);
create index on stockings (date);
`;
