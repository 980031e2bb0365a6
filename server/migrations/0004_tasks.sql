create table groups (
  id uuid primary key,
  location_id uuid not null references locations,
  name text not null,
  member_ids uuid[] not null,
  -- A deleted group stays, without members, so that old tasks keep its name.
  deleted_at timestamptz
);

create index groups_by_location on groups (location_id);

create table checklists (
  id uuid primary key,
  location_id uuid not null references locations,
  name text not null,
  -- [{id, text, required, order}]
  steps jsonb not null,
  deleted_at timestamptz
);

create index checklists_by_location on checklists (location_id);

create table task_templates (
  id uuid primary key,
  location_id uuid not null references locations,
  title text not null,
  description text not null,
  priority text not null check (priority in ('low', 'normal', 'high')),
  assignee_type text not null check (assignee_type in ('person', 'group', 'team')),
  assignee_id uuid,
  checklist_id uuid references checklists,
  photo_required boolean not null,
  food_safety boolean not null,
  rule text not null check (rule in ('daily', 'weekly', 'monthly')),
  weekdays integer[],
  day_of_month integer check (day_of_month between 1 and 31),
  -- HH:mm in the location's zone.
  due_time text not null,
  active boolean not null,
  created_by uuid not null references users,
  created_at timestamptz not null,
  -- Created, edited or resumed. Nothing due before this is made.
  changed_at timestamptz not null,
  -- The last local date whose task, if it has one, exists.
  made_through date not null,
  deleted_at timestamptz,
  check ((assignee_type = 'team') = (assignee_id is null)),
  check ((rule = 'weekly') = (weekdays is not null)),
  check ((rule = 'monthly') = (day_of_month is not null)),
  check (deleted_at is null or not active)
);

create index task_templates_by_location on task_templates (location_id);

create table tasks (
  id uuid primary key,
  location_id uuid not null references locations,
  template_id uuid references task_templates,
  occurs_on date,
  title text not null,
  description text not null,
  priority text not null check (priority in ('low', 'normal', 'high')),
  assignee_type text not null check (assignee_type in ('person', 'group', 'team')),
  assignee_id uuid,
  -- Where and for whom as one key, so that one index finds all of a person's tasks.
  assignment text not null generated always as (
    location_id::text || assignee_type || coalesce(assignee_id::text, '')
  ) stored,
  checklist_id uuid references checklists,
  photo_required boolean not null,
  food_safety boolean not null,
  due_at timestamptz not null,
  -- [{id, text, required, done_by, done_at, received_at}], copied from the checklist.
  steps jsonb not null,
  comment_count integer not null default 0,
  -- Overdue is derived from the time and never stored.
  state text not null default 'open' check (state in ('open', 'done', 'cancelled')),
  attempt integer not null default 1,
  completed_by uuid references users,
  completed_at timestamptz,
  received_at timestamptz,
  clocked_in boolean,
  photo_key text references media,
  sent_back_by uuid references users,
  sent_back_at timestamptz,
  sent_back_reason text,
  cancelled_by uuid references users,
  cancelled_at timestamptz,
  cancel_reason text,
  created_by uuid not null references users,
  created_at timestamptz not null,
  constraint one_task_per_template_and_day unique (template_id, occurs_on),
  check ((template_id is null) = (occurs_on is null)),
  check ((assignee_type = 'team') = (assignee_id is null)),
  check (
    num_nonnulls(completed_by, completed_at, received_at, clocked_in)
      = case state when 'done' then 4 else 0 end
  ),
  check (
    num_nonnulls(cancelled_by, cancelled_at, cancel_reason)
      = case state when 'cancelled' then 3 else 0 end
  ),
  constraint done_with_proof
    check (state <> 'done' or not photo_required or photo_key is not null)
);

-- Each list reads one of these in order and stops at the end of its page.
create index tasks_open on tasks (location_id, due_at, id) where state = 'open';
create index tasks_open_by_assignment on tasks (assignment, due_at, id)
  where state = 'open';
create index tasks_done on tasks (location_id, completed_at, id) where state = 'done';
create index tasks_done_by_assignment on tasks (assignment, completed_at, id)
  where state = 'done';
create index cleaning_done on tasks (location_id, completed_at, id)
  where state = 'done' and food_safety;
create index cleaning_done_by_assignment on tasks (assignment, completed_at, id)
  where state = 'done' and food_safety;
-- For reports.
create index tasks_by_deadline on tasks (location_id, due_at, id);
-- Lets the sweep delete an unused upload without reading every task.
create index tasks_by_photo on tasks (photo_key) where photo_key is not null;

-- One row for each completion; a send-back closes it and removes nothing.
create table task_attempts (
  id uuid primary key,
  task_id uuid not null references tasks,
  number integer not null,
  completed_by uuid not null references users,
  completed_at timestamptz not null,
  received_at timestamptz not null,
  late boolean not null,
  clocked_in boolean not null,
  photo_key text unique references media,
  steps jsonb not null,
  sent_back_by uuid references users,
  sent_back_at timestamptz,
  sent_back_reason text,
  constraint one_winner_per_attempt unique (task_id, number)
);

-- Every act on a task, under the id of its request, so that a replay changes nothing.
create table task_acts (
  id uuid primary key,
  task_id uuid not null references tasks,
  user_id uuid not null references users,
  kind text not null check (kind in ('tick', 'untick', 'complete', 'send_back', 'cancel')),
  step_id uuid,
  at timestamptz not null,
  received_at timestamptz not null
);

create table comments (
  id uuid primary key,
  task_id uuid not null references tasks,
  -- The order of arrival, which phones' clocks cannot disturb.
  number integer not null,
  author_id uuid not null references users,
  body text not null,
  created_at timestamptz not null,
  received_at timestamptz not null,
  unique (task_id, number)
);
