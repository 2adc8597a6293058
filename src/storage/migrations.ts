/**
 * Entry N holds the statements that take the schema from version N to N + 1. A released entry never changes.
 * Column names equal the property names in domain/model.ts.
 */
export const MIGRATIONS: readonly (readonly string[])[] = [
  [
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY NOT NULL,
      startedAt INTEGER NOT NULL,
      endedAt INTEGER,
      utcOffsetMinutes INTEGER NOT NULL,
      site TEXT NOT NULL,
      meterNumber TEXT,
      presetName TEXT,
      pointCount INTEGER NOT NULL,
      targetPa INTEGER NOT NULL,
      holdMinutes INTEGER NOT NULL,
      allowedDropPa INTEGER NOT NULL,
      latitude REAL,
      longitude REAL,
      accuracyMeters REAL,
      notes TEXT NOT NULL,
      companyName TEXT NOT NULL,
      contactLine TEXT NOT NULL,
      technicianName TEXT NOT NULL
    )`,
    `CREATE TABLE measurements (
      id TEXT PRIMARY KEY NOT NULL,
      sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
      recordNumber TEXT NOT NULL,
      measuredAt INTEGER NOT NULL,
      slot INTEGER NOT NULL,
      gaugeId TEXT NOT NULL,
      gaugeSerial TEXT NOT NULL,
      resolutionPa INTEGER NOT NULL,
      calibrationDueDate TEXT,
      label TEXT,
      meterNumber TEXT,
      state TEXT NOT NULL,
      verdict TEXT NOT NULL,
      incompleteReason TEXT,
      startPa INTEGER,
      endPa INTEGER,
      dropPa INTEGER,
      endOffsetMs INTEGER,
      noisePa INTEGER NOT NULL,
      restartCount INTEGER NOT NULL,
      totalGapMs INTEGER NOT NULL,
      startTemperatureCelsius REAL,
      endTemperatureCelsius REAL,
      isBackedUp INTEGER NOT NULL DEFAULT 0
    )`,
    'CREATE INDEX measurementsBySession ON measurements (sessionId)',
    `CREATE TABLE samples (
      measurementId TEXT PRIMARY KEY NOT NULL REFERENCES measurements ON DELETE CASCADE,
      json TEXT NOT NULL
    )`,
    `CREATE TABLE photos (
      id TEXT PRIMARY KEY NOT NULL,
      sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
      path TEXT NOT NULL UNIQUE,
      takenAt INTEGER NOT NULL,
      sizeBytes INTEGER NOT NULL
    )`,
    'CREATE INDEX photosBySession ON photos (sessionId)',
    `CREATE TABLE edits (
      id TEXT PRIMARY KEY NOT NULL,
      sessionId TEXT NOT NULL REFERENCES sessions ON DELETE CASCADE,
      measurementId TEXT REFERENCES measurements ON DELETE CASCADE,
      field TEXT NOT NULL,
      oldValue TEXT NOT NULL,
      newValue TEXT NOT NULL,
      editedAt INTEGER NOT NULL,
      utcOffsetMinutes INTEGER NOT NULL
    )`,
    'CREATE INDEX editsBySession ON edits (sessionId)',
    'CREATE INDEX editsByMeasurement ON edits (measurementId)',
    `CREATE TABLE gauges (
      id TEXT PRIMARY KEY NOT NULL,
      modelName TEXT NOT NULL,
      serial TEXT NOT NULL,
      isSerialReported INTEGER NOT NULL,
      resolutionPa INTEGER NOT NULL,
      labelSerial TEXT,
      fullScalePa INTEGER NOT NULL,
      calibrationDueDate TEXT,
      slot INTEGER UNIQUE,
      lastSeenAt INTEGER,
      batteryPercent INTEGER
    )`,
    'CREATE TABLE journal (firstEntryIndex INTEGER PRIMARY KEY, json TEXT NOT NULL)',
    'CREATE TABLE keyValues (key TEXT PRIMARY KEY NOT NULL, json TEXT NOT NULL)',
  ],
];
