export default `
create table vehicles (
  id uuid primary key,
  customer_record_id uuid not null references customer_records,
  type text not null,
  make text not null,
  model text not null,
  year integer not null,
  serial text not null,
  length_ft double precision,
  propulsion text,
  created_at timestamptz not null
);
create index on vehicles (customer_record_id);

create table decals (
  number text primary key,
  vehicle_id uuid not null references vehicles,
  order_id uuid not null references orders,
  valid_from date not null,
  valid_to date not null,
  revoked_at timestamptz
);
create index on decals (vehicle_id);
create index on decals (order_id);

alter table order_lines add vehicle_id uuid references vehicles on delete set null;
create index on order_lines (vehicle_id) where vehicle_id is not null;
`;
