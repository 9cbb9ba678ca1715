CREATE TABLE jobs (
    company_id          uuid NOT NULL,
    id                  uuid NOT NULL,
    type                text NOT NULL CHECK (type IN ('call', 'pm')),
    machine_id          uuid NOT NULL,
    status              text NOT NULL
        CHECK (status IN ('new', 'assigned', 'due', 'in_progress', 'on_hold', 'completed', 'cancelled')),
    assignee_id         uuid,
    past_assignee_ids   uuid[] NOT NULL DEFAULT '{}',
    created_by          uuid,
    created_at          timestamptz NOT NULL,
    assigned_at         timestamptz,
    delivered_at        timestamptz,
    started_at          timestamptz,
    completed_at        timestamptz,
    -- The time of completion or cancellation; NULL while the job is open.
    closed_at           timestamptz,
    -- NULL when the server cancelled the job.
    closed_by           uuid,
    cancel_reason       text NOT NULL DEFAULT '',
    updated_at          timestamptz NOT NULL,
    version             bigint NOT NULL,
    -- The version and device of the last change to status, assignee or findings.
    conflict_version    bigint NOT NULL DEFAULT 0,
    conflict_device_id  text NOT NULL DEFAULT '',

    -- Calls only.
    number              integer,
    customer_name       text NOT NULL DEFAULT '',
    customer_id         uuid,
    customer_site_id    uuid,
    customer_reference  text NOT NULL DEFAULT '',
    complaint           text NOT NULL DEFAULT '',
    priority            text NOT NULL DEFAULT 'normal' CHECK (priority IN ('low', 'normal', 'urgent')),
    site_note           text NOT NULL DEFAULT '',
    due_at              timestamptz,
    is_machine_down     boolean NOT NULL DEFAULT false,
    source_pm_job_id    uuid,
    hold_reason         text NOT NULL DEFAULT '',
    findings            text NOT NULL DEFAULT '',
    damage_flag         boolean NOT NULL DEFAULT false,
    damage_note         text NOT NULL DEFAULT '',
    damage_reviewed     boolean NOT NULL DEFAULT false,
    damage_flagged_at   timestamptz,
    damage_flagged_by   uuid,

    -- PM jobs only.
    schedule_id         uuid,
    name                text NOT NULL DEFAULT '',
    due_reason          text CHECK (due_reason IN ('hours', 'days', 'manual')),
    due_hours           numeric(10, 2),
    due_date            date,
    is_meter_unreadable boolean NOT NULL DEFAULT false,
    is_auto_cancelled   boolean NOT NULL DEFAULT false,

    PRIMARY KEY (company_id, id),
    UNIQUE (company_id, number),
    FOREIGN KEY (company_id, machine_id) REFERENCES machines,
    FOREIGN KEY (company_id, assignee_id) REFERENCES users,
    FOREIGN KEY (company_id, created_by) REFERENCES users,
    FOREIGN KEY (company_id, closed_by) REFERENCES users,
    FOREIGN KEY (company_id, damage_flagged_by) REFERENCES users,
    FOREIGN KEY (company_id, customer_id) REFERENCES customers,
    FOREIGN KEY (company_id, source_pm_job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, schedule_id) REFERENCES pm_schedules
);
CREATE INDEX ON jobs (company_id, version);
CREATE INDEX ON jobs (company_id, closed_at);
CREATE INDEX ON jobs (company_id, assignee_id, closed_at);
CREATE INDEX ON jobs (company_id, machine_id, created_at DESC, id DESC);
CREATE INDEX ON jobs (company_id, customer_id, closed_at) WHERE customer_id IS NOT NULL;
CREATE INDEX ON jobs (company_id, source_pm_job_id) WHERE source_pm_job_id IS NOT NULL;
CREATE INDEX ON jobs (company_id, damage_reviewed, damage_flagged_at) WHERE damage_flag;
CREATE UNIQUE INDEX jobs_open_schedule_key ON jobs (company_id, schedule_id)
    WHERE closed_at IS NULL AND schedule_id IS NOT NULL;

ALTER TABLE meter_readings ADD FOREIGN KEY (company_id, source_job_id) REFERENCES jobs;

CREATE TABLE labor_entries (
    company_id uuid NOT NULL,
    id         uuid NOT NULL,
    job_id     uuid NOT NULL,
    user_id    uuid NOT NULL,
    start_at   timestamptz NOT NULL,
    end_at     timestamptz CHECK (end_at >= start_at),
    minutes    integer NOT NULL
        GENERATED ALWAYS AS (coalesce(ceil(extract(epoch FROM end_at - start_at) / 60), 0)) STORED,
    -- False from startTimer until the user's stopTimer or a correction. An end set in between is provisional.
    is_final   boolean NOT NULL DEFAULT true,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON labor_entries (company_id, job_id);
CREATE UNIQUE INDEX labor_entries_running_key ON labor_entries (company_id, user_id) WHERE end_at IS NULL;

CREATE TABLE part_usages (
    company_id      uuid NOT NULL,
    id              uuid NOT NULL,
    job_id          uuid NOT NULL,
    name            text NOT NULL,
    part_number     text NOT NULL,
    quantity        numeric(12, 3) NOT NULL CHECK (quantity > 0),
    unit            text NOT NULL CHECK (unit IN ('ea', 'L', 'qt', 'gal', 'kg')),
    is_fluid        boolean NOT NULL,
    catalog_part_id uuid,
    added_by        uuid NOT NULL,
    added_at        timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, catalog_part_id) REFERENCES catalog_parts,
    FOREIGN KEY (company_id, added_by) REFERENCES users
);
CREATE INDEX ON part_usages (company_id, job_id);

CREATE TABLE job_notes (
    company_id uuid NOT NULL,
    id         uuid NOT NULL,
    job_id     uuid NOT NULL,
    kind       text NOT NULL CHECK (kind IN ('conflict', 'follow_up')),
    text       text NOT NULL,
    author_id  uuid NOT NULL,
    created_at timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, author_id) REFERENCES users
);
CREATE INDEX ON job_notes (company_id, job_id);

CREATE TABLE job_signatures (
    company_id  uuid NOT NULL,
    job_id      uuid NOT NULL,
    signer_name text NOT NULL,
    path        text NOT NULL,
    signed_at   timestamptz NOT NULL,
    PRIMARY KEY (company_id, job_id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs
);

CREATE TABLE review_items (
    company_id  uuid NOT NULL,
    id          uuid NOT NULL DEFAULT gen_random_uuid(),
    job_id      uuid NOT NULL,
    kind        text NOT NULL,
    detail      text NOT NULL,
    user_id     uuid NOT NULL,
    created_at  timestamptz NOT NULL,
    resolved_at timestamptz,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, user_id) REFERENCES users
);
CREATE INDEX ON review_items (company_id, job_id) WHERE resolved_at IS NULL;

CREATE EXTENSION IF NOT EXISTS pg_trgm;

-- What the office searches, filters and sorts jobs by. Every operation changes its job's version and
-- so writes to each index of jobs; the indexes here are written only when the text changes.
CREATE TABLE job_list_entries (
    company_id    uuid NOT NULL,
    job_id        uuid NOT NULL,
    machine_id    uuid NOT NULL,
    created_at    timestamptz NOT NULL,
    -- 0 for a PM job.
    number        integer NOT NULL,
    type          text NOT NULL,
    status        text NOT NULL,
    closed_at     timestamptz,
    assignee_id   uuid,
    customer_id   uuid,
    -- In lower case.
    unit_number   text NOT NULL,
    customer_name text NOT NULL,
    search_text   text NOT NULL,
    PRIMARY KEY (company_id, job_id)
) WITH (fillfactor = 90);
CREATE INDEX ON job_list_entries (company_id, created_at, job_id);
CREATE INDEX ON job_list_entries (company_id, number, created_at);
CREATE INDEX ON job_list_entries (company_id, unit_number, created_at);
CREATE INDEX ON job_list_entries (company_id, customer_name, created_at);
CREATE INDEX ON job_list_entries (company_id, machine_id);
CREATE INDEX ON job_list_entries (company_id, customer_id);
-- A short pending list bounds the time that merging it adds to one operation.
CREATE INDEX ON job_list_entries USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 256);

CREATE FUNCTION save_job_list_entry(job jobs) RETURNS void LANGUAGE plpgsql AS $$
BEGIN
    INSERT INTO job_list_entries
    SELECT job.company_id, job.id, job.machine_id, job.created_at, coalesce(job.number, 0), job.type, job.status,
        job.closed_at, job.assignee_id, job.customer_id, lower(unit_number), lower(job.customer_name),
        lower(concat_ws(' ', 'call ' || job.number, '#' || job.number, unit_number, serial, make, model, description,
            job.customer_name, job.customer_reference, job.name, job.complaint))
    FROM machines WHERE company_id = job.company_id AND id = job.machine_id
    ON CONFLICT (company_id, job_id) DO UPDATE SET status = excluded.status, closed_at = excluded.closed_at,
        assignee_id = excluded.assignee_id, customer_id = excluded.customer_id, unit_number = excluded.unit_number,
        customer_name = excluded.customer_name, search_text = excluded.search_text;
END
$$;

CREATE FUNCTION refresh_job_list() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
    IF TG_TABLE_NAME = 'jobs' THEN
        PERFORM save_job_list_entry(NEW);
    ELSE
        PERFORM save_job_list_entry(jobs) FROM jobs WHERE company_id = NEW.company_id AND machine_id = NEW.id;
    END IF;
    RETURN NULL;
END
$$;

CREATE TRIGGER refresh_job_list
    AFTER INSERT OR UPDATE OF status, assignee_id, customer_id, customer_name, customer_reference, complaint, name ON jobs
    FOR EACH ROW EXECUTE FUNCTION refresh_job_list();
CREATE TRIGGER refresh_job_list AFTER UPDATE ON machines FOR EACH ROW
    WHEN ((OLD.unit_number, OLD.serial, OLD.make, OLD.model, OLD.description)
        <> (NEW.unit_number, NEW.serial, NEW.make, NEW.model, NEW.description))
    EXECUTE FUNCTION refresh_job_list();
