CREATE TABLE checklist_items (
    company_id  uuid NOT NULL,
    id          uuid NOT NULL,
    job_id      uuid NOT NULL,
    item_index  integer NOT NULL,
    text        text NOT NULL,
    ad_hoc      boolean NOT NULL,
    result      text CHECK (result IN ('pass', 'fail', 'na')),
    note        text NOT NULL DEFAULT '',
    -- The user and the revision of the last change; NULL and 0 for an untouched template item.
    changed_by  uuid,
    revision    bigint NOT NULL DEFAULT 0,
    answered_by uuid GENERATED ALWAYS AS (CASE WHEN result IS NOT NULL THEN changed_by END) STORED,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, changed_by) REFERENCES users
);
CREATE INDEX ON checklist_items (company_id, job_id);

-- The schedules whose checklists a PM job was created with. Completing the job resets all of them.
CREATE TABLE pm_job_schedules (
    company_id  uuid NOT NULL,
    job_id      uuid NOT NULL,
    schedule_id uuid NOT NULL,
    PRIMARY KEY (company_id, job_id, schedule_id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, schedule_id) REFERENCES pm_schedules
);

-- The open jobs that will reset each schedule: its own, and those of larger services that include it.
CREATE VIEW open_pm_job_schedules AS
SELECT job.company_id, job.machine_id, covered.schedule_id, job.schedule_id AS own_schedule_id,
    job.id, job.name, job.status, job.assignee_id, job.version
FROM jobs AS job
JOIN pm_job_schedules AS covered ON covered.company_id = job.company_id AND covered.job_id = job.id
WHERE job.closed_at IS NULL AND job.schedule_id IS NOT NULL;
