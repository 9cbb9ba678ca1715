CREATE TABLE catalog_parts (
    company_id    uuid NOT NULL REFERENCES companies,
    id            uuid NOT NULL,
    part_number   text NOT NULL,
    name          text NOT NULL,
    barcode       text NOT NULL DEFAULT '',
    unit          text NOT NULL CHECK (unit IN ('ea', 'L', 'qt', 'gal', 'kg')),
    is_fluid      boolean NOT NULL,
    cost_cents    bigint,
    price_cents   bigint,
    reorder_point numeric(12, 3),
    is_archived   boolean NOT NULL DEFAULT false,
    version       bigint NOT NULL,
    PRIMARY KEY (company_id, id)
);
CREATE UNIQUE INDEX catalog_parts_part_number_key ON catalog_parts (company_id, lower(part_number));
CREATE INDEX ON catalog_parts (company_id, version);
