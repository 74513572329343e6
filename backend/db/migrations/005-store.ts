export default `
create table products (
  id text primary key,
  code text not null,
  name text not null,
  description text not null,
  kind text not null,
  activity text not null,
  price integer not null check (price >= 0),
  residency text not null,
  min_age integer not null,
  max_age integer,
  valid_from date not null,
  valid_to date not null,
  required_license_codes text[] not null,
  species text,
  harvest_limit integer,
  vehicle_type text,
  term_months integer,
  is_on_sale boolean not null default true,
  unique (code, valid_from)
);

create table orders (
  id uuid primary key,
  customer_record_id uuid not null references customer_records,
  holder_name text not null,
  holder_dob date not null,
  total integer not null,
  status text not null,
  payment_ref text,
  created_at timestamptz not null
);
create index on orders (customer_record_id);

create table order_lines (
  order_id uuid not null references orders,
  line_index integer not null,
  product_id text not null references products,
  product_name text not null,
  price integer not null,
  refund_status text,
  primary key (order_id, line_index)
);

create table duplicate_payments (
  order_id uuid not null references orders,
  payment_ref text not null,
  refund_status text not null,
  received_at timestamptz not null,
  primary key (order_id, payment_ref)
);

create table license_keys (
  public_key text primary key
);

create sequence document_numbers start 100001;

create table licenses (
  id uuid primary key default gen_random_uuid(),
  customer_record_id uuid not null references customer_records,
  order_id uuid not null references orders,
  product_id text not null references products,
  product_code text not null,
  product_name text not null,
  kind text not null,
  activity text not null,
  number text not null unique,
  holder_name text not null,
  holder_dob date not null,
  valid_from date not null,
  valid_to date not null,
  species text,
  harvest_limit integer,
  credential text not null,
  revoked_at timestamptz
);
create index on licenses (customer_record_id);
create index on licenses (order_id);
`;
