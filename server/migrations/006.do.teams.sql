alter table vehicles add group_name text not null default '' check (char_length(group_name) <= 40);
