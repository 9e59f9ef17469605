-- The response for each forecast area and 3-hour period, from the newest bulletin that covers it.
-- `bulletin_title` identifies the issuing office. `issued_at` is the nominal time of the forecast,
-- which a correction repeats; `sent_at` is the time at which the bulletin was sent.
CREATE TABLE forecast_periods (
  area_code TEXT NOT NULL,
  start_at INTEGER NOT NULL,
  end_at INTEGER NOT NULL,
  weather_code TEXT NOT NULL CHECK (weather_code IN ('clear', 'cloud', 'rain', 'snow', 'storm')),
  precipitation_percent INTEGER,
  temperature_c REAL,
  min_temperature_c REAL,
  max_temperature_c REAL,
  bulletin_title TEXT NOT NULL,
  issued_at INTEGER NOT NULL,
  sent_at INTEGER NOT NULL,
  PRIMARY KEY (area_code, start_at)
) STRICT;

-- The newest cancellation of each office. It keeps withdrawn bulletins from being imported again.
CREATE TABLE forecast_cancellations (
  bulletin_title TEXT PRIMARY KEY,
  sent_at INTEGER NOT NULL
) STRICT;
