CREATE TABLE versions (
  version integer PRIMARY KEY CHECK (version > 0),
  content_hash text NOT NULL,
  message text NOT NULL,
  changed_count integer NOT NULL,
  removed_count integer NOT NULL,
  published_at timestamptz NOT NULL DEFAULT now()
);

-- A revision belongs to every version v with valid_from <= v < valid_to.
-- `record` is json, not jsonb, because deltas are assembled from the stored bytes.
CREATE TABLE revisions (
  table_name text NOT NULL,
  record_key text COLLATE "C" NOT NULL,
  valid_from integer NOT NULL,
  valid_to integer CHECK (valid_to > valid_from),
  record json NOT NULL,
  PRIMARY KEY (table_name, record_key, valid_from)
);

CREATE INDEX revisions_by_valid_from ON revisions (valid_from);
CREATE INDEX revisions_by_valid_to ON revisions (valid_to) WHERE valid_to IS NOT NULL;

-- A null `record` removes the key. `origin` is the file and row that error messages name.
CREATE TABLE draft_changes (
  table_name text NOT NULL,
  record_key text COLLATE "C" NOT NULL,
  record json,
  origin text NOT NULL,
  PRIMARY KEY (table_name, record_key)
);

CREATE TABLE files (
  kind text NOT NULL CHECK (kind IN ('text', 'pdf', 'image')),
  sha256 text NOT NULL,
  content bytea NOT NULL,
  PRIMARY KEY (kind, sha256)
);

-- Uncompressed storage lets substring() read one chunk of a large PDF.
ALTER TABLE files ALTER COLUMN content SET STORAGE EXTERNAL;
