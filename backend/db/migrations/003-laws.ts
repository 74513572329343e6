export default `
create table law_sections (
  id text primary key,
  activity text not null,
  title text not null,
  body text not null,
  season_year integer not null
);

create table law_section_places (
  law_section_id text not null references law_sections on delete cascade,
  place_id text not null references places on delete cascade,
  primary key (law_section_id, place_id)
);
create index on law_section_places (place_id);
`;
