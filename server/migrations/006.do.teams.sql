alter table vehicles add group_name text not null default '' check (char_length(group_name) <= 40);

-- A manager also has an invite to each of the owner's vehicles. This row is for those to come.
create table managers (
  owner_id uuid references accounts on delete cascade,
  email text,
  accepted boolean not null default false,
  primary key (owner_id, email)
);
create index on managers (email);

-- `listed` says that a pending invite's vehicle is sent to the invitee's phones.
alter table invites
  add manages boolean not null default false,
  add listed boolean not null default true;
create index on invites (email, owner_id) where state = 'pending';

create table blocks (
  email text references accounts (email) on delete cascade,
  owner_id uuid references accounts on delete cascade,
  primary key (email, owner_id)
);
create index on blocks (owner_id);
