/** Decimals are TEXT, so that SQLite never rounds them. Lists are JSON. */
export const VERSION_1 = `
CREATE TABLE people (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 40),
  color TEXT NOT NULL,
  createdAt TEXT NOT NULL
) STRICT;

CREATE TABLE accounts (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  type TEXT NOT NULL CHECK (
    type IN ('broker', 'bank', 'pension', 'deposit', 'property', 'loan', 'other')
  ),
  institution TEXT,
  note TEXT,
  sortOrder INTEGER NOT NULL,
  createdAt TEXT NOT NULL,
  updatedAt TEXT NOT NULL
) STRICT;

CREATE TABLE holdings (
  id TEXT NOT NULL PRIMARY KEY,
  accountId TEXT NOT NULL REFERENCES accounts (id) ON DELETE CASCADE,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 60),
  symbol TEXT,
  mode TEXT NOT NULL CHECK (mode IN ('units', 'valued')),
  ownerPersonId TEXT REFERENCES people (id),
  archived INTEGER NOT NULL CHECK (archived IN (0, 1)),
  isCashBalance INTEGER NOT NULL CHECK (isCashBalance IN (0, 1)),
  createdAt TEXT NOT NULL,
  CHECK (mode = 'valued' OR NOT isCashBalance)
) STRICT;
CREATE INDEX holdingsByAccount ON holdings (accountId);
CREATE INDEX holdingsByOwner ON holdings (ownerPersonId);

CREATE TABLE valuations (
  id TEXT NOT NULL PRIMARY KEY,
  holdingId TEXT NOT NULL REFERENCES holdings (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  units TEXT CHECK (units NOT GLOB '*[^0-9.]*'),
  price TEXT CHECK (price NOT GLOB '*[^0-9.]*'),
  value TEXT NOT NULL CHECK (value NOT GLOB '*[^0-9.]*'),
  createdAt TEXT NOT NULL,
  UNIQUE (holdingId, date),
  CHECK ((units IS NULL) = (price IS NULL))
) STRICT;

CREATE TABLE cashFlows (
  id TEXT NOT NULL PRIMARY KEY,
  holdingId TEXT NOT NULL REFERENCES holdings (id) ON DELETE CASCADE,
  date TEXT NOT NULL CHECK (date IS date(date)),
  amount TEXT NOT NULL CHECK (amount NOT GLOB '*[^0-9.-]*'),
  note TEXT,
  isInitialContribution INTEGER NOT NULL CHECK (isInitialContribution IN (0, 1))
) STRICT;
CREATE INDEX cashFlowsByHolding ON cashFlows (holdingId, date);

CREATE TABLE views (
  id TEXT NOT NULL PRIMARY KEY,
  name TEXT NOT NULL CHECK (length(name) BETWEEN 1 AND 30),
  personIds TEXT NOT NULL CHECK (json_type(personIds) = 'array'),
  accountIds TEXT NOT NULL CHECK (json_type(accountIds) = 'array'),
  accountTypes TEXT NOT NULL CHECK (json_type(accountTypes) = 'array'),
  includeJoint INTEGER NOT NULL CHECK (includeJoint IN (0, 1)),
  targetAmount TEXT,
  targetDate TEXT,
  sortOrder INTEGER NOT NULL,
  CHECK (targetDate IS NULL OR targetAmount IS NOT NULL)
) STRICT;

CREATE TABLE settings (
  id INTEGER PRIMARY KEY CHECK (id = 1),
  baseCurrency TEXT NOT NULL DEFAULT 'USD' CHECK (length(baseCurrency) = 3),
  startedAt TEXT,
  appLock INTEGER NOT NULL DEFAULT 0 CHECK (appLock IN (0, 1)),
  backupEnabled INTEGER NOT NULL DEFAULT 0 CHECK (backupEnabled IN (0, 1)),
  lastBackupAt TEXT,
  lastBackupBytes INTEGER,
  driveFileId TEXT,
  kdfSalt TEXT,
  revision INTEGER NOT NULL DEFAULT 0,
  backedUpRevision INTEGER NOT NULL DEFAULT 0,
  destructiveRevision INTEGER NOT NULL DEFAULT 0,
  unsentSince TEXT
) STRICT;
INSERT INTO settings (id) VALUES (1);
`;
