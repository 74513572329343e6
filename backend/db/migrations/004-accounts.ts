export default `
create table customer_records (
  id uuid primary key default gen_random_uuid(),
  customer_id text unique,
  surname text,
  dob date,
  email text
);

create table users (
  id uuid primary key default gen_random_uuid(),
  auth_id uuid not null default gen_random_uuid(),
  customer_record_id uuid not null unique references customer_records,
  email text not null unique,
  password_hash text not null,
  full_name text,
  dob date,
  phone text,
  street text,
  city text,
  state text,
  zip text,
  residency text,
  created_at timestamptz not null
);

create table sessions (
  token_hash bytea primary key,
  user_id uuid not null references users on delete cascade,
  expires_at timestamptz not null
);
create index on sessions (user_id);
`;
