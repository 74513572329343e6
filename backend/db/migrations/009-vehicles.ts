export default `
create table vehicles (
  id uuid primary key,
  customer_record_id uuid not null references customer_records
);
create index on vehicles (customer_record_id);
`;
