-- Without these, the cleaning list reads every task that was never done.
create index cleaning_open on tasks (location_id, due_at, precedence, id)
  where state = 'open' and food_safety;
create index cleaning_open_by_assignment on tasks (assignment, due_at, precedence, id)
  where state = 'open' and food_safety;
