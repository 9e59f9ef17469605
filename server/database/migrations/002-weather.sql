-- One row per forecast area and period. Timestamps are milliseconds since the Unix epoch.
CREATE TABLE forecast_periods (
  area_code TEXT NOT NULL,
  start_at INTEGER NOT NULL,
  end_at INTEGER NOT NULL,
  issued_at INTEGER NOT NULL,
  weather_code TEXT NOT NULL,
  PRIMARY KEY (area_code, start_at)
) STRICT;
