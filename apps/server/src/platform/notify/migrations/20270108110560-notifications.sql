create table notification_settings (
  like whole_row including all,
  disabled_modules text[] not null,
  foreign key (id) references users initially deferred
);
