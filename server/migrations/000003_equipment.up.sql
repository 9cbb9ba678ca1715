CREATE TABLE machines (
    company_id          uuid NOT NULL REFERENCES companies,
    id                  uuid NOT NULL,
    unit_number         text NOT NULL,
    serial              text NOT NULL,
    make                text NOT NULL,
    model               text NOT NULL,
    year                integer,
    description         text NOT NULL,
    status              text NOT NULL DEFAULT 'in_service' CHECK (status IN ('in_service', 'down', 'retired')),
    owner_customer_id   uuid,
    last_meter_hours    numeric(10, 2),
    last_reading_at     timestamptz,
    average_daily_hours numeric(10, 2),
    search_text         text NOT NULL GENERATED ALWAYS AS (
        lower(unit_number || ' ' || serial || ' ' || make || ' ' || model || ' ' || description)
    ) STORED,
    created_at          timestamptz NOT NULL,
    version             bigint NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, owner_customer_id) REFERENCES customers
);
CREATE UNIQUE INDEX machines_unit_number_key ON machines (company_id, lower(unit_number));
CREATE INDEX ON machines (company_id, version);
CREATE INDEX ON machines (company_id, owner_customer_id) WHERE owner_customer_id IS NOT NULL;

CREATE TABLE meter_readings (
    company_id           uuid NOT NULL,
    id                   uuid NOT NULL,
    machine_id           uuid NOT NULL,
    hours                numeric(10, 2) NOT NULL CHECK (hours >= 0),
    taken_at             timestamptz NOT NULL,
    -- Orders readings that have the same taken_at.
    revision             bigint NOT NULL,
    by_user_id           uuid NOT NULL,
    source_job_id        uuid,
    -- Set on the first reading of a replacement meter: the final value of the previous meter.
    replaced_meter_hours numeric(10, 2),
    is_voided            boolean NOT NULL DEFAULT false,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, machine_id) REFERENCES machines,
    FOREIGN KEY (company_id, by_user_id) REFERENCES users
);
CREATE INDEX ON meter_readings (company_id, machine_id, taken_at DESC, revision DESC);
CREATE INDEX ON meter_readings (company_id, source_job_id) WHERE source_job_id IS NOT NULL;
CREATE INDEX meter_readings_replacements_idx ON meter_readings (company_id, machine_id)
    WHERE replaced_meter_hours IS NOT NULL;

-- The unvoided readings. current_meter_hours converts each one to the scale of the meter that is
-- installed now, so that readings from before and after a replacement can be subtracted.
CREATE VIEW valid_readings AS
SELECT company_id, id, machine_id, hours, taken_at, revision,
    hours + coalesce((
        SELECT sum(replacement.hours - replacement.replaced_meter_hours)
        FROM meter_readings AS replacement
        WHERE replacement.company_id = reading.company_id AND replacement.machine_id = reading.machine_id
            AND replacement.replaced_meter_hours IS NOT NULL AND NOT replacement.is_voided
            AND (replacement.taken_at, replacement.revision) > (reading.taken_at, reading.revision)
    ), 0) AS current_meter_hours
FROM meter_readings AS reading
WHERE NOT is_voided;
