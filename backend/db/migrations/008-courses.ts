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

create table course_registrations (
  id uuid primary key,
  sequence integer generated always as identity,
  user_id uuid not null references users,
  course_id text not null references courses,
  participant_name text not null,
  participant_dob date not null,
  status text not null,
  created_at timestamptz not null
);
create index on course_registrations (user_id);
create index on course_registrations (course_id, sequence);
`;
