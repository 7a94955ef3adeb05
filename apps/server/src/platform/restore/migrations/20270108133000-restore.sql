-- The one row holds the id of the transaction that wrote it. Loading a dump writes the row in another
-- transaction, so that its xmin differs. Vacuuming, replication and pg_upgrade keep xmin.
create table restore_marker (transaction_id xid);
insert into restore_marker values (pg_current_xact_id()::xid);
