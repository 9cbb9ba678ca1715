CREATE TABLE checklist_items (
    company_id  uuid NOT NULL,
    id          uuid NOT NULL,
    job_id      uuid NOT NULL,
    item_index  integer NOT NULL,
    text        text NOT NULL,
    ad_hoc      boolean NOT NULL,
    result      text CHECK (result IN ('pass', 'fail', 'na')),
    note        text NOT NULL DEFAULT '',
    answered_by uuid,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, answered_by) REFERENCES users
);
CREATE INDEX ON checklist_items (company_id, job_id);
