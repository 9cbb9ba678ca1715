CREATE TABLE customers (
    company_id         uuid NOT NULL REFERENCES companies,
    id                 uuid NOT NULL,
    name               text NOT NULL,
    billing_address    text NOT NULL DEFAULT '',
    billing_email      text NOT NULL DEFAULT '',
    -- NULL selects the company's terms.
    payment_terms_days integer,
    is_tax_exempt      boolean NOT NULL DEFAULT false,
    contacts           jsonb NOT NULL DEFAULT '[]',
    sites              jsonb NOT NULL DEFAULT '[]',
    is_archived        boolean NOT NULL DEFAULT false,
    version            bigint NOT NULL,
    PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX customers_name_key ON customers (company_id, lower(name));
CREATE INDEX ON customers (company_id, version);
