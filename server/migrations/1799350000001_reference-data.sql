-- Up Migration

-- Short ids keep the catalogue small on a phone's connection.
CREATE SEQUENCE row_ids;

CREATE DOMAIN filled_text AS text CHECK (btrim(VALUE) <> '');
CREATE DOMAIN taka AS numeric(12, 2) CHECK (VALUE >= 0 AND VALUE <> 'NaN');

CREATE TABLE zones (
    id filled_text PRIMARY KEY DEFAULT nextval('row_ids'),
    name filled_text NOT NULL UNIQUE
);

CREATE TABLE categories (
    id filled_text PRIMARY KEY DEFAULT nextval('row_ids'),
    name_en filled_text NOT NULL UNIQUE,
    name_bn text NOT NULL DEFAULT '',
    sort integer NOT NULL DEFAULT 0
);

-- Every order updates its products, so their pages keep room for new row versions.
CREATE TABLE products (
    id filled_text PRIMARY KEY DEFAULT nextval('row_ids'),
    code filled_text NOT NULL UNIQUE,
    name_en filled_text NOT NULL,
    name_bn text NOT NULL DEFAULT '',
    category_id text NOT NULL REFERENCES categories,
    dealer_price taka,
    mrp taka,
    unit filled_text NOT NULL DEFAULT 'pcs',
    stock integer NOT NULL DEFAULT 0 CHECK (stock >= 0),
    -- What pending orders hold. It may pass `stock`, when a recount lowers that.
    reserved integer NOT NULL DEFAULT 0 CHECK (reserved >= 0),
    active boolean NOT NULL DEFAULT true
) WITH (fillfactor = 70);

CREATE TABLE credit_areas (
    id filled_text PRIMARY KEY DEFAULT nextval('row_ids'),
    code filled_text NOT NULL UNIQUE,
    name filled_text NOT NULL,
    active boolean NOT NULL DEFAULT true
);

CREATE TABLE dealers (
    id filled_text PRIMARY KEY DEFAULT nextval('row_ids'),
    code filled_text NOT NULL UNIQUE,
    name filled_text NOT NULL,
    zone_id text NOT NULL REFERENCES zones
);

CREATE TABLE dealer_credit_areas (
    dealer_id text REFERENCES dealers ON DELETE CASCADE,
    credit_area_id text REFERENCES credit_areas ON DELETE CASCADE,
    PRIMARY KEY (dealer_id, credit_area_id)
);

CREATE TABLE locations (
    id filled_text PRIMARY KEY DEFAULT nextval('row_ids'),
    dealer_id text NOT NULL REFERENCES dealers,
    name filled_text NOT NULL,
    address text NOT NULL DEFAULT '',
    active boolean NOT NULL DEFAULT true,
    UNIQUE (dealer_id, name),
    UNIQUE (id, dealer_id)
);

CREATE TABLE banks (
    id filled_text PRIMARY KEY DEFAULT nextval('row_ids'),
    name filled_text NOT NULL UNIQUE,
    active boolean NOT NULL DEFAULT true
);

CREATE TABLE branches (
    id filled_text PRIMARY KEY DEFAULT nextval('row_ids'),
    bank_id text NOT NULL REFERENCES banks,
    name filled_text NOT NULL,
    routing_no filled_text UNIQUE,
    active boolean NOT NULL DEFAULT true,
    UNIQUE (id, bank_id)
);

-- Names repeat within a bank, and then only the routing number tells them apart.
CREATE UNIQUE INDEX ON branches (bank_id, name) WHERE routing_no IS NULL;

CREATE TABLE accounts (
    id filled_text PRIMARY KEY DEFAULT nextval('row_ids'),
    bank_id text NOT NULL REFERENCES banks,
    account_no filled_text NOT NULL,
    title filled_text NOT NULL,
    active boolean NOT NULL DEFAULT true,
    UNIQUE (bank_id, account_no)
);
