CREATE TABLE photos (
    company_id        uuid NOT NULL,
    id                uuid NOT NULL,
    job_id            uuid NOT NULL,
    checklist_item_id uuid,
    is_damage         boolean NOT NULL DEFAULT false,
    -- A follow-up call shares the stored files of its PM job's photos.
    storage_key       text NOT NULL,
    taken_at          timestamptz NOT NULL,
    taken_by          uuid NOT NULL,
    -- The row outlives removal so that a repeated upload does not restore the photo.
    removed_at        timestamptz,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, checklist_item_id) REFERENCES checklist_items,
    FOREIGN KEY (company_id, taken_by) REFERENCES users
);
CREATE INDEX ON photos (company_id, job_id);
