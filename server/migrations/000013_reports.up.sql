-- Covers the reports, so that they read no job rows.
CREATE INDEX jobs_reported_calls_idx ON jobs (company_id, created_at) INCLUDE (machine_id, assignee_id, completed_at)
    WHERE type = 'call' AND status <> 'cancelled';
