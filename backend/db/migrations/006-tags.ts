export default `
create table tags (
  id uuid primary key,
  customer_record_id uuid not null references customer_records,
  license_id uuid not null references licenses,
  taken_at timestamptz not null,
  lat double precision not null,
  lng double precision not null,
  sex_age text not null,
  weight_lb double precision,
  confirmation text not null unique,
  received_at timestamptz not null
);
create index on tags (customer_record_id);
create index on tags (license_id);
`;
