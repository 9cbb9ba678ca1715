CREATE TABLE notifications (
    company_id      uuid NOT NULL,
    user_id         uuid NOT NULL,
    id              text NOT NULL,
    kind            text NOT NULL,
    job_id          uuid NOT NULL,
    title           text NOT NULL,
    body            text NOT NULL,
    created_at      timestamptz NOT NULL,
    revision        bigint NOT NULL,
    acknowledged_at timestamptz,
    -- When the notification is emailed unless a phone has acknowledged it; NULL once that is settled.
    email_due_at    timestamptz,
    PRIMARY KEY (company_id, user_id, id),
    FOREIGN KEY (company_id, user_id) REFERENCES users,
    FOREIGN KEY (company_id, job_id) REFERENCES jobs
);
CREATE INDEX ON notifications (company_id, user_id, revision) WHERE acknowledged_at IS NULL;
CREATE INDEX ON notifications (email_due_at) WHERE email_due_at IS NOT NULL;

-- A reminder or a timer notice is delivered only while its cause persists.
CREATE VIEW pending_notifications AS
SELECT notification.*, job.type AS job_type
FROM notifications AS notification
JOIN jobs AS job ON job.company_id = notification.company_id AND job.id = notification.job_id
WHERE notification.acknowledged_at IS NULL AND CASE notification.kind
    WHEN 'reminder' THEN job.status = 'assigned' AND job.assignee_id = notification.user_id
    WHEN 'long_timer' THEN EXISTS (
        SELECT FROM labor_entries
        WHERE company_id = job.company_id AND user_id = notification.user_id AND job_id = job.id AND end_at IS NULL
    )
    ELSE true
END;

CREATE INDEX jobs_unstarted_calls_idx ON jobs (company_id, assigned_at) WHERE status = 'assigned';

-- Mail that the relay has not accepted yet. A sent message is deleted.
CREATE TABLE mail_messages (
    id              uuid PRIMARY KEY DEFAULT gen_random_uuid(),
    company_id      uuid NOT NULL REFERENCES companies,
    -- The users whose personal data the message contains.
    user_ids        uuid[],
    recipient       text NOT NULL,
    subject         text NOT NULL,
    body            text NOT NULL,
    attachment_name text NOT NULL,
    attachment      bytea,
    created_at      timestamptz NOT NULL,
    enqueued_at     timestamptz
);
