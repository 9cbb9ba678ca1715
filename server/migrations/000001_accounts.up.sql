CREATE TABLE companies (
    id                   uuid PRIMARY KEY,
    name                 text NOT NULL,
    address              text NOT NULL DEFAULT '',
    time_zone            text NOT NULL,
    currency             text NOT NULL DEFAULT 'USD',
    labor_rate_cents     bigint,
    tax_rate_percent     numeric(7, 4) NOT NULL DEFAULT 0,
    is_labor_taxable     boolean NOT NULL DEFAULT false,
    are_parts_taxable    boolean NOT NULL DEFAULT true,
    payment_terms_days   integer NOT NULL DEFAULT 30,
    first_invoice_number integer NOT NULL DEFAULT 1,
    -- Incremented first by every write transaction; the row lock makes revision order commit order.
    revision             bigint NOT NULL DEFAULT 1,
    sync_epoch           uuid NOT NULL DEFAULT gen_random_uuid(),
    version              bigint NOT NULL DEFAULT 1
) WITH (fillfactor = 20);

CREATE TABLE users (
    company_id            uuid NOT NULL REFERENCES companies,
    id                    uuid NOT NULL,
    name                  text NOT NULL,
    email                 text,
    role                  text NOT NULL CHECK (role IN ('technician', 'dispatcher', 'admin')),
    active                boolean NOT NULL DEFAULT true,
    password_hash         text,
    -- Access tokens issued before this time are invalid.
    tokens_revoked_at     timestamptz,
    push_tokens           text[] NOT NULL DEFAULT '{}',
    last_synced_at        timestamptz,
    deletion_requested_at timestamptz,
    -- The row outlives the deletion of personal data because service and billing records refer to it.
    is_deleted            boolean NOT NULL DEFAULT false,
    created_at            timestamptz NOT NULL,
    version               bigint NOT NULL,
    PRIMARY KEY (company_id, id)
);
-- Sign-in names no company, so an email identifies one account on the whole server.
CREATE UNIQUE INDEX users_email_key ON users (lower(email));
CREATE INDEX ON users (company_id, version);

CREATE TABLE refresh_tokens (
    token_hash bytea PRIMARY KEY,
    company_id uuid NOT NULL,
    user_id    uuid NOT NULL,
    expires_at timestamptz NOT NULL,
    FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON refresh_tokens (company_id, user_id);

-- The invitation or password-reset link of a user. A new link replaces the previous one.
CREATE TABLE password_links (
    company_id uuid NOT NULL,
    user_id    uuid NOT NULL,
    token_hash bytea NOT NULL UNIQUE,
    expires_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, user_id),
    FOREIGN KEY (company_id, user_id) REFERENCES users
);

CREATE TABLE login_failures (
    email_hash     bytea NOT NULL,
    client_address text NOT NULL,
    failed_at      timestamptz NOT NULL
);
CREATE INDEX ON login_failures (email_hash, failed_at);
CREATE INDEX ON login_failures (client_address, failed_at);
