-- Up Migration

CREATE TABLE users (
    id filled_text PRIMARY KEY DEFAULT nextval('row_ids'),
    employee_id filled_text NOT NULL UNIQUE,
    password_hash text NOT NULL CHECK (password_hash LIKE '$argon2%'),
    role text NOT NULL CHECK (role IN ('dealer', 'zi')),
    name filled_text NOT NULL,
    dealer_id text REFERENCES dealers,
    zone_id text REFERENCES zones,
    reporting_to text NOT NULL DEFAULT '',
    phone text NOT NULL DEFAULT '',
    email text NOT NULL DEFAULT '',
    route_plan jsonb NOT NULL DEFAULT '[]' CHECK (jsonb_typeof(route_plan) = 'array'),
    active boolean NOT NULL DEFAULT true,
    CONSTRAINT employee_id_is_trimmed_upper_case_with_latin_digits
        CHECK (employee_id = btrim(employee_id) AND employee_id !~ '[a-z০-৯]'),
    CONSTRAINT dealer_users_and_no_others_name_a_dealer
        CHECK ((role = 'dealer') = (dealer_id IS NOT NULL)),
    CONSTRAINT zi_users_and_no_others_name_a_zone
        CHECK ((role = 'zi') = (zone_id IS NOT NULL))
);

-- A dealer's users are in whichever zone the dealer is.
CREATE VIEW user_profiles AS
SELECT u.id, u.employee_id, u.role, u.name, u.dealer_id, z.id AS zone_id, z.name AS zone_name,
    u.reporting_to, u.phone, u.email, u.route_plan, u.active
FROM users u
LEFT JOIN dealers d ON d.id = u.dealer_id
JOIN zones z ON z.id = coalesce(u.zone_id, d.zone_id);

CREATE TABLE sessions (
    token_hash bytea PRIMARY KEY,
    user_id text NOT NULL REFERENCES users ON DELETE CASCADE,
    expires_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (user_id);

-- Unknown IDs are counted too. They are hashed, as one may be a misplaced password.
CREATE TABLE password_failures (
    employee_id_hash bytea PRIMARY KEY,
    count integer NOT NULL DEFAULT 0,
    expires_at timestamptz NOT NULL
);

CREATE INDEX ON password_failures (expires_at);
