CREATE TABLE towns (
  municipality_code TEXT NOT NULL,
  search_key TEXT NOT NULL,
  name TEXT NOT NULL,
  -- 0 for a town that is not divided into chome.
  chome INTEGER NOT NULL,
  lat REAL NOT NULL,
  lon REAL NOT NULL
) STRICT;

CREATE INDEX towns_by_municipality ON towns (municipality_code, search_key);
