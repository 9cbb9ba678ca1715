-- These indexes cover the reports, so that a long range reads no table rows.
CREATE INDEX jobs_reported_calls_idx ON jobs (company_id, created_at) INCLUDE (machine_id, assignee_id, completed_at)
    WHERE type = 'call' AND status <> 'cancelled';
CREATE INDEX jobs_reported_pm_jobs_idx ON jobs (company_id, created_at)
    INCLUDE (assignee_id, completed_at, due_date, due_reason)
    WHERE type = 'pm' AND status <> 'cancelled';
CREATE INDEX labor_entries_reported_idx ON labor_entries (company_id, start_at) INCLUDE (user_id, job_id, minutes)
    WHERE minutes > 0;
CREATE INDEX invoices_reported_idx ON invoices (company_id, issue_date) INCLUDE (id, customer_id, subtotal_cents);
CREATE INDEX invoices_voided_idx ON invoices (company_id, void_date) WHERE void_date IS NOT NULL;
CREATE INDEX invoice_lines_reported_idx ON invoice_lines (company_id, invoice_id)
    INCLUDE (technician_id, amount_cents, quantity)
    WHERE kind = 'labor';

-- Revenue before tax. A void is an entry on its own date, so a past period never changes.
CREATE VIEW revenue_entries AS
    SELECT company_id, issue_date AS entry_date, 'invoice' AS kind, number, id AS invoice_id, customer_id,
        subtotal_cents AS amount_cents
    FROM invoices
    UNION ALL
    SELECT company_id, void_date, 'invoice_void', number, id, customer_id, -subtotal_cents FROM invoices
    UNION ALL
    SELECT credit_note.company_id, posting.date, posting.kind, credit_note.number, invoice_id, customer_id,
        posting.sign * (credit_note.total_cents - credit_note.tax_cents)
    FROM credit_notes AS credit_note
    JOIN invoices AS invoice ON (invoice.company_id, invoice.id) = (credit_note.company_id, credit_note.invoice_id),
    LATERAL (VALUES (credit_note.issue_date, 'credit_note', -1), (credit_note.void_date, 'credit_note_void', 1))
        AS posting (date, kind, sign);

-- The labor and parts of each completed job, and of each job cancelled after work was recorded.
CREATE VIEW computed_job_costs AS
    SELECT job.company_id, job.id AS job_id, job.machine_id, job.closed_at, parts.cost_cents AS parts_cents,
        labor.minutes AS labor_minutes, parts.uncosted_count AS uncosted_part_count
    FROM jobs AS job,
    LATERAL (
        SELECT coalesce(sum(minutes), 0) AS minutes FROM labor_entries WHERE company_id = job.company_id AND job_id = job.id
    ) AS labor,
    LATERAL (
        SELECT count(*) AS part_count, count(*) - count(drawn.cents) AS uncosted_count, coalesce(sum(drawn.cents), 0) AS cost_cents
        FROM part_usages AS part, LATERAL (
            SELECT round(-sum(quantity * unit_cost_cents)) AS cents
            FROM stock_movements WHERE company_id = part.company_id AND part_usage_id = part.id
        ) AS drawn
        WHERE part.company_id = job.company_id AND part.job_id = job.id
    ) AS parts
    WHERE job.closed_at IS NOT NULL AND (job.status = 'completed' OR labor.minutes > 0 OR parts.part_count > 0);

-- computed_job_costs, stored by the triggers below. Work on an open job writes nothing here.
CREATE TABLE job_costs (
    company_id          uuid NOT NULL,
    job_id              uuid NOT NULL,
    machine_id          uuid NOT NULL,
    closed_at           timestamptz NOT NULL,
    parts_cents         bigint NOT NULL,
    labor_minutes       bigint NOT NULL,
    -- Free-text parts, and catalog parts that had no cost.
    uncosted_part_count integer NOT NULL,
    PRIMARY KEY (company_id, job_id)
);
CREATE INDEX ON job_costs (company_id, closed_at) INCLUDE (machine_id, parts_cents, labor_minutes, uncosted_part_count);

CREATE FUNCTION refresh_job_cost() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    changed_company_id uuid := coalesce(NEW.company_id, OLD.company_id);
    changed_job_id uuid;
BEGIN
    IF TG_TABLE_NAME = 'jobs' THEN
        changed_job_id := NEW.id;
    ELSE
        SELECT id INTO changed_job_id FROM jobs
        WHERE company_id = changed_company_id AND id = coalesce(NEW.job_id, OLD.job_id) AND status IN ('completed', 'cancelled');
        IF NOT FOUND THEN
            RETURN NULL;
        END IF;
    END IF;

    DELETE FROM job_costs WHERE company_id = changed_company_id AND job_id = changed_job_id;
    INSERT INTO job_costs SELECT * FROM computed_job_costs WHERE company_id = changed_company_id AND job_id = changed_job_id;
    RETURN NULL;
END
$$;

CREATE TRIGGER refresh_job_cost AFTER UPDATE OF closed_at ON jobs FOR EACH ROW
    WHEN (OLD.closed_at IS DISTINCT FROM NEW.closed_at) EXECUTE FUNCTION refresh_job_cost();
CREATE TRIGGER refresh_job_cost AFTER INSERT OR UPDATE OR DELETE ON labor_entries
    FOR EACH ROW EXECUTE FUNCTION refresh_job_cost();
CREATE TRIGGER refresh_job_cost AFTER INSERT OR DELETE ON part_usages
    FOR EACH ROW EXECUTE FUNCTION refresh_job_cost();
CREATE TRIGGER refresh_job_cost AFTER INSERT ON stock_movements FOR EACH ROW
    WHEN (NEW.kind = 'use') EXECUTE FUNCTION refresh_job_cost();
