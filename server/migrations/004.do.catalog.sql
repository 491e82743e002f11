create table catalog_entries (
  id uuid primary key,
  make text not null,
  -- The make without case, accents, spaces or hyphens.
  make_key text not null,
  model_pattern text not null,
  year_from smallint not null,
  year_to smallint not null check (year_to >= year_from),
  battery_code text not null,
  kit_fits boolean not null
);
create index on catalog_entries (make_key);
