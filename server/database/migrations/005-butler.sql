CREATE TABLE butler_plans (
  account_id INTEGER NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  for_date TEXT NOT NULL,
  regeneration_count INTEGER NOT NULL,
  PRIMARY KEY (account_id, for_date)
) STRICT;

CREATE INDEX butler_plans_by_date ON butler_plans (for_date);

-- Notes quote event titles, so they are rendered for each response and never stored.
CREATE TABLE butler_tasks (
  id TEXT PRIMARY KEY,
  account_id INTEGER NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  for_date TEXT NOT NULL,
  task_key TEXT NOT NULL,
  period TEXT NOT NULL CHECK (period IN ('tonight', 'morning')),
  text TEXT NOT NULL,
  due_at INTEGER,
  duration_min INTEGER NOT NULL,
  done INTEGER NOT NULL CHECK (done IN (0, 1)),
  created_at INTEGER NOT NULL,
  UNIQUE (account_id, for_date, task_key),
  FOREIGN KEY (account_id, for_date) REFERENCES butler_plans ON DELETE CASCADE
) STRICT;
