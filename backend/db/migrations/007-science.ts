export default `
create table taxa (
  id integer primary key,
  scientific_name text not null,
  common_name text
);

create table projects (
  id text primary key,
  title text not null,
  description text not null,
  taxon_ids integer[] not null,
  active boolean not null
);
`;
