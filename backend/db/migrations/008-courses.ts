export default `
create table courses (
  id text primary key,
  type text not null,
  title text not null,
  description text not null,
  start timestamptz not null,
  place_id text references places on delete set null,
  venue_name text not null,
  venue_town text not null,
  lat double precision not null,
  lng double precision not null,
  capacity integer not null check (capacity > 0),
  seats_taken integer not null default 0 check (seats_taken between 0 and capacity),
  cancelled_at timestamptz
);
`;
