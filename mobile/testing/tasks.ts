export const task = {
  id: 'fryer',
  location_id: 'old-town',
  title: 'Clean the fryer',
  description: '',
  priority: 'high',
  assignee_type: 'person',
  assignee_id: 'tom',
  due_at: '2027-02-08T16:00:00.000Z',
  state: 'open',
  attempt: 1,
  photo_required: true,
  photo_key: null,
  received_at: null,
  clocked_in: null,
  steps: [],
  comments: [],
  comment_count: 0,
  attempts: [],
};

export const agendaOf = (date: string, due_today: object[]) => ({
  date,
  due_today,
  overdue: [],
  checklists: [],
  nobody_to_do: {},
});
