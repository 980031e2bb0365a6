-- The file store holds this too, which ties the two together. Null until a store is tied to it.
alter table installation add store_id uuid;
