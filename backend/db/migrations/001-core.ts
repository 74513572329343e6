export default `
create table idempotency_keys (
  id uuid primary key,
  fingerprint bytea not null
);

create table publications (
  id integer generated always as identity primary key,
  kind text not null,
  source text not null,
  summary text not null,
  published_at timestamptz not null
);
`;
