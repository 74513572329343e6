export default `
create table customer_records (
  id uuid primary key default gen_random_uuid(),
  customer_id text unique,
  surname text,
  dob date,
  email text
);
create index on customer_records (upper(translate(customer_id, ' -', '')));
create sequence issued_customer_numbers start 100001;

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

create table verification_codes (
  user_id uuid not null references users on delete cascade,
  purpose text not null,
  code_hash text not null,
  customer_record_id uuid references customer_records on delete cascade,
  expires_at timestamptz not null,
  primary key (user_id, purpose)
);

create table attempt_counters (
  key_hash bytea primary key,
  attempt_count integer not null,
  expires_at timestamptz not null
);
create index on attempt_counters (expires_at);

create table account_deletions (
  id uuid primary key
);
`;
