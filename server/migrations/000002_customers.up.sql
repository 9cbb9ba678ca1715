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
    search_text        text NOT NULL GENERATED ALWAYS AS (lower(
        name || ' ' || billing_email
        || jsonb_path_query_array(contacts, '$[*].name')::text
        || jsonb_path_query_array(contacts, '$[*].phone')::text
        || jsonb_path_query_array(contacts, '$[*].email')::text
        || jsonb_path_query_array(sites, '$[*].name')::text
    )) STORED,
    PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX customers_name_key ON customers (company_id, lower(name));
CREATE INDEX ON customers (company_id, version);
