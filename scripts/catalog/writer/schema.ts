/** Table names are prefixed so that they resolve unqualified when the file is attached. */
export const CREATE_DATA_TABLES = `
  CREATE TABLE catalog_foods (
    number INTEGER PRIMARY KEY,
    id TEXT,
    barcode INTEGER,
    name TEXT NOT NULL,
    brand_id INTEGER,
    kind_id INTEGER NOT NULL,
    portion_list_id INTEGER NOT NULL,
    nutrients BLOB NOT NULL
  );
  CREATE TABLE catalog_brands (id INTEGER PRIMARY KEY, name TEXT NOT NULL);
  CREATE TABLE catalog_portion_lists (id INTEGER PRIMARY KEY, json TEXT NOT NULL);
  CREATE TABLE catalog_kinds (
    id INTEGER PRIMARY KEY,
    id_prefix TEXT NOT NULL,
    category TEXT NOT NULL,
    basis TEXT NOT NULL
  );
  CREATE TABLE catalog_subcategories (
    id INTEGER PRIMARY KEY,
    category TEXT NOT NULL,
    name TEXT NOT NULL,
    food_count INTEGER NOT NULL
  );
  CREATE TABLE catalog_blocks (number INTEGER PRIMARY KEY);
  CREATE TABLE catalog_terms (
    block INTEGER NOT NULL,
    term TEXT NOT NULL,
    chunk INTEGER NOT NULL,
    postings TEXT NOT NULL,
    PRIMARY KEY (block, term, chunk)
  ) WITHOUT ROWID;
  CREATE TABLE catalog_spellings (
    term TEXT PRIMARY KEY,
    frequency INTEGER NOT NULL,
    letter_mask INTEGER NOT NULL
  ) WITHOUT ROWID;
`;

export const CREATE_INDEXES = `
  CREATE UNIQUE INDEX catalog_foods_by_id ON catalog_foods (id) WHERE id IS NOT NULL;
  CREATE INDEX catalog_foods_by_barcode ON catalog_foods (barcode) WHERE barcode IS NOT NULL;
`;

export const CREATE_METADATA_TABLE =
  'CREATE TABLE catalog_metadata (format_version INTEGER NOT NULL, json TEXT NOT NULL)';
