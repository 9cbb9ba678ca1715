-- Idempotency records of POST /outbox. The rows of one job are also its activity timeline.
CREATE TABLE operations (
    company_id   uuid NOT NULL,
    id           uuid NOT NULL,
    user_id      uuid NOT NULL,
    op           text NOT NULL,
    payload      jsonb NOT NULL,
    is_conflict  boolean NOT NULL,
    affected_ids jsonb NOT NULL,
    job_id       uuid,
    performed_at timestamptz NOT NULL,
    received_at  timestamptz NOT NULL,
    revision     bigint NOT NULL,
    PRIMARY KEY (company_id, id)
);
CREATE INDEX ON operations (company_id, job_id) WHERE job_id IS NOT NULL;
