-- Orders tasks that are due at the same moment: by priority, then by title.
-- It is cut short to fit in a page's cursor, and compares alike on every database.
alter table tasks add column precedence text collate "C" not null generated always as (
  case priority when 'high' then '1' when 'normal' then '2' else '3' end
    || left(lower(title), 32)
) stored;

drop index tasks_open, tasks_open_by_assignment;
create index tasks_open on tasks (location_id, due_at, precedence, id) where state = 'open';
create index tasks_open_by_assignment on tasks (assignment, due_at, precedence, id)
  where state = 'open';
