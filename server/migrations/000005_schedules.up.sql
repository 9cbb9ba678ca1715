CREATE TABLE pm_templates (
    company_id  uuid NOT NULL REFERENCES companies,
    id          uuid NOT NULL,
    name        text NOT NULL,
    items       jsonb NOT NULL,
    is_archived boolean NOT NULL DEFAULT false,
    version     bigint NOT NULL,
    PRIMARY KEY (company_id, id)
);
CREATE INDEX ON pm_templates (company_id, version);

CREATE TABLE pm_schedules (
    company_id            uuid NOT NULL,
    id                    uuid NOT NULL,
    machine_id            uuid NOT NULL,
    template_id           uuid NOT NULL,
    interval_hours        numeric(10, 2) CHECK (interval_hours > 0),
    interval_days         integer CHECK (interval_days > 0),
    assignee_id           uuid,
    last_done_at          timestamptz NOT NULL,
    -- On the scale of the current meter, so it can be negative after a replacement.
    last_done_hours       numeric(10, 2),
    -- The position in the reading order whose meter value is last_done_hours. NULL when a dispatcher
    -- entered last_done_hours.
    baseline_at           timestamptz,
    baseline_revision     bigint,
    baseline_reading_id   uuid,
    -- Set when the baseline reading is voided: a reading taken by this time replaces it.
    correction_deadline   timestamptz,
    -- Set when a dispatcher cancels a due job: no job is created before this date.
    postponed_until       date,
    included_schedule_ids uuid[] NOT NULL DEFAULT '{}',
    is_archived           boolean NOT NULL DEFAULT false,
    version               bigint NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, machine_id) REFERENCES machines,
    FOREIGN KEY (company_id, template_id) REFERENCES pm_templates,
    FOREIGN KEY (company_id, assignee_id) REFERENCES users,
    CHECK (interval_hours IS NOT NULL OR interval_days IS NOT NULL)
);
CREATE INDEX ON pm_schedules (company_id, machine_id);
CREATE UNIQUE INDEX pm_schedules_template_key ON pm_schedules (company_id, template_id, machine_id) WHERE NOT is_archived;
CREATE INDEX ON pm_schedules (company_id, version);

-- Each schedule with its machine and the inputs of the due rule.
CREATE VIEW pm_schedule_states AS
SELECT schedule.*,
    machine.unit_number, machine.description, machine.search_text, machine.last_meter_hours, machine.average_daily_hours,
    NOT schedule.is_archived AND machine.status <> 'retired' AS is_active,
    schedule.last_done_hours + schedule.interval_hours AS next_due_hours,
    -- The CASE skips the costly time zone conversion.
    CASE WHEN schedule.interval_days IS NOT NULL
        THEN (schedule.last_done_at AT TIME ZONE company.time_zone)::date + schedule.interval_days
    END AS next_due_date
FROM pm_schedules AS schedule
JOIN companies AS company ON company.id = schedule.company_id
JOIN machines AS machine ON machine.company_id = schedule.company_id AND machine.id = schedule.machine_id;
