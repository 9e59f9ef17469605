-- One row per traffic source. `report` is JSON that matches trafficReportSchema.
-- An import inserts a new row, so the largest `revision` identifies the state of the whole table.
CREATE TABLE traffic_reports (
  revision INTEGER PRIMARY KEY AUTOINCREMENT,
  source TEXT NOT NULL UNIQUE,
  report TEXT NOT NULL
) STRICT;

-- `id` grows with each insertion, so the smallest values are the oldest entries.
CREATE TABLE travel_cache (
  id INTEGER PRIMARY KEY,
  request_key TEXT NOT NULL UNIQUE,
  response TEXT NOT NULL
) STRICT;
