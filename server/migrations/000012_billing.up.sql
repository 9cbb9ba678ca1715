-- round(numeric) rounds half away from zero. A labor line's quantity is minutes and its price is per hour.
CREATE FUNCTION calculate_line_cents(kind text, quantity numeric, unit_price_cents bigint) RETURNS bigint
    LANGUAGE sql IMMUTABLE
    RETURN round(quantity * unit_price_cents / CASE kind WHEN 'labor' THEN 60 ELSE 1 END);

CREATE FUNCTION build_invoice_search_text(number integer, customer_name text, reference text, job_title text, machine_title text)
    RETURNS text LANGUAGE sql IMMUTABLE
    RETURN lower(coalesce(number::text, '') || ' ' || customer_name || ' ' || reference || ' ' || job_title || ' ' || machine_title);

CREATE TABLE invoices (
    company_id         uuid NOT NULL,
    id                 uuid NOT NULL,
    job_id             uuid NOT NULL,
    customer_id        uuid NOT NULL,
    status             text NOT NULL DEFAULT 'draft' CHECK (status IN ('draft', 'issued', 'void')),
    job_title          text NOT NULL,
    machine_title      text NOT NULL,
    customer_reference text NOT NULL,
    note               text NOT NULL,
    created_at         timestamptz NOT NULL,

    -- Written once, at issue. invoice_details computes the parties, tax and totals of a draft.
    number             integer,
    issue_date         date,
    due_date           date,
    company_name       text,
    company_address    text,
    customer_name      text,
    customer_address   text,
    time_zone          text,
    currency           text,
    tax_rate_percent   numeric,
    subtotal_cents     bigint,
    tax_cents          bigint,
    total_cents        bigint,
    damage_photos      jsonb,
    search_text        text GENERATED ALWAYS AS (
        build_invoice_search_text(number, customer_name, customer_reference, job_title, machine_title)
    ) STORED,

    -- The sum of the invoice's receivable_entries, stored so that lists can filter and sort by it.
    balance_cents      bigint NOT NULL DEFAULT 0 CHECK (balance_cents >= 0),
    void_date          date,
    void_reason        text NOT NULL DEFAULT '',
    PRIMARY KEY (company_id, id),
    UNIQUE (company_id, number),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, customer_id) REFERENCES customers,
    CHECK ((status = 'draft') = (number IS NULL))
);
CREATE UNIQUE INDEX invoices_job_draft_key ON invoices (company_id, job_id) WHERE status = 'draft';
CREATE INDEX ON invoices (company_id, job_id);
CREATE INDEX ON invoices (company_id, customer_id);
CREATE INDEX ON invoices (company_id, status);
CREATE INDEX ON invoices (company_id, lower(customer_name), number);
CREATE INDEX ON invoices (company_id, due_date);
CREATE INDEX ON invoices (company_id, total_cents, number);
CREATE INDEX ON invoices (company_id, balance_cents, number) INCLUDE (status);
CREATE INDEX ON invoices USING gin (search_text gin_trgm_ops) WITH (gin_pending_list_limit = 256);

CREATE VIEW invoiced_jobs AS
    SELECT DISTINCT company_id, job_id FROM invoices WHERE status = 'issued';

CREATE TABLE invoice_lines (
    company_id       uuid NOT NULL,
    invoice_id       uuid NOT NULL,
    id               uuid NOT NULL DEFAULT gen_random_uuid(),
    sequence_number  bigint GENERATED ALWAYS AS IDENTITY,
    kind             text NOT NULL CHECK (kind IN ('labor', 'part', 'damage', 'other')),
    description      text NOT NULL,
    quantity         numeric(14, 3) NOT NULL CHECK (quantity > 0),
    unit             text NOT NULL DEFAULT '',
    unit_price_cents bigint,
    amount_cents     bigint GENERATED ALWAYS AS (calculate_line_cents(kind, quantity, unit_price_cents)) STORED,
    is_taxable       boolean NOT NULL,

    -- Set on a line drafted from labor entries.
    technician_id    uuid,
    recorded_minutes integer,
    has_long_entry   boolean NOT NULL DEFAULT false,
    PRIMARY KEY (company_id, invoice_id, id),
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices ON DELETE CASCADE,
    FOREIGN KEY (company_id, technician_id) REFERENCES users,
    CONSTRAINT invoice_lines_whole_minutes CHECK (kind <> 'labor' OR quantity = trunc(quantity))
);

CREATE TABLE invoice_emails (
    company_id uuid NOT NULL,
    id         uuid NOT NULL,
    invoice_id uuid NOT NULL,
    recipient  text NOT NULL,
    queued_at  timestamptz NOT NULL,
    PRIMARY KEY (company_id, invoice_id, id),
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices
);

CREATE TABLE payments (
    company_id    uuid NOT NULL,
    id            uuid NOT NULL,
    customer_id   uuid NOT NULL,
    amount_cents  bigint NOT NULL CHECK (amount_cents > 0),
    method        text NOT NULL CHECK (method IN ('check', 'bank_transfer', 'card', 'cash', 'other')),
    reference     text NOT NULL,
    search_text   text NOT NULL GENERATED ALWAYS AS (lower(reference)) STORED,
    received_date date NOT NULL,
    entry_date    date NOT NULL,
    -- Orders payments that have the same date.
    revision      bigint NOT NULL,
    void_date     date,
    void_reason   text NOT NULL DEFAULT '',
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, customer_id) REFERENCES customers
);
CREATE INDEX ON payments (company_id, revision);
CREATE INDEX ON payments (company_id, customer_id);
CREATE INDEX ON payments (company_id, entry_date);
CREATE INDEX ON payments (company_id, void_date) WHERE void_date IS NOT NULL;

CREATE TABLE credit_notes (
    company_id  uuid NOT NULL,
    id          uuid NOT NULL,
    number      integer NOT NULL,
    invoice_id  uuid NOT NULL,
    issue_date  date NOT NULL,
    reason      text NOT NULL,
    -- total_cents includes tax_cents.
    total_cents bigint NOT NULL CHECK (total_cents > 0),
    tax_cents   bigint NOT NULL,
    void_date   date,
    void_reason text NOT NULL DEFAULT '',
    PRIMARY KEY (company_id, id),
    UNIQUE (company_id, number),
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices
);
CREATE INDEX ON credit_notes (company_id, invoice_id);

-- The append-only ledger behind balances, statements and aging. A positive amount is owed by the
-- customer. An entry without an invoice is the unapplied credit of its payment or credit note.
CREATE TABLE receivable_entries (
    company_id      uuid NOT NULL,
    sequence_number bigint GENERATED ALWAYS AS IDENTITY,
    customer_id     uuid NOT NULL,
    entry_date      date NOT NULL,
    kind            text NOT NULL CHECK (kind IN
        ('invoice', 'invoice_void', 'payment', 'payment_void', 'credit_note', 'credit_note_void', 'transfer')),
    invoice_id      uuid,
    -- A copy of the invoice's due date, so that aging needs no join.
    due_date        date,
    payment_id      uuid,
    credit_note_id  uuid,
    amount_cents    bigint NOT NULL,
    PRIMARY KEY (company_id, customer_id, sequence_number),
    FOREIGN KEY (company_id, customer_id) REFERENCES customers,
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices,
    FOREIGN KEY (company_id, payment_id) REFERENCES payments,
    FOREIGN KEY (company_id, credit_note_id) REFERENCES credit_notes,
    CHECK ((invoice_id IS NULL) = (due_date IS NULL))
);
CREATE INDEX ON receivable_entries (company_id, invoice_id);
CREATE INDEX ON receivable_entries (company_id, payment_id) WHERE payment_id IS NOT NULL;
CREATE INDEX ON receivable_entries (company_id, credit_note_id) WHERE credit_note_id IS NOT NULL;

-- One billing decision and the work that it covers. Work recorded later needs another settlement.
CREATE TABLE job_settlements (
    company_id      uuid NOT NULL,
    id              uuid NOT NULL DEFAULT gen_random_uuid(),
    job_id          uuid NOT NULL,
    billing_type    text NOT NULL CHECK (billing_type IN ('customer', 'internal', 'warranty')),
    invoice_id      uuid,
    damage_decision text CHECK (damage_decision IN ('waived', 'repair_only', 'amount_only', 'repair_and_amount')),
    damage_note     text NOT NULL,
    -- Maps the id of each labor entry to the minutes covered.
    labor_minutes   jsonb NOT NULL,
    part_ids        uuid[] NOT NULL,
    job_closed_at   timestamptz NOT NULL,
    created_at      timestamptz NOT NULL,
    PRIMARY KEY (company_id, id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs,
    FOREIGN KEY (company_id, invoice_id) REFERENCES invoices ON DELETE CASCADE,
    CHECK ((billing_type = 'customer') = (invoice_id IS NOT NULL))
);
CREATE INDEX ON job_settlements (company_id, job_id);
CREATE INDEX ON job_settlements (company_id, invoice_id) WHERE invoice_id IS NOT NULL;

-- An issued invoice as it was frozen, and a draft as it would be issued now. is_included replaces a WHERE
-- clause in the first branch, which would keep PostgreSQL from reading the union in index order.
CREATE VIEW invoice_details AS SELECT * FROM (
    SELECT company_id, id, job_id, customer_id, status, job_title, machine_title, customer_reference, note, created_at,
        number, issue_date, due_date, balance_cents, void_date, void_reason,
        company_name, company_address, customer_name, customer_address, time_zone, currency, tax_rate_percent,
        due_date - issue_date AS payment_terms_days, subtotal_cents, tax_cents, total_cents, damage_photos, search_text,
        status <> 'draft' AS is_included
    FROM invoices
    UNION ALL
    SELECT draft.company_id, draft.id, job_id, customer_id, status, job_title, machine_title, customer_reference,
        draft.note, draft.created_at, number, issue_date, due_date, balance_cents, void_date, void_reason,
        company.name, company.address, customer.name, customer.billing_address, company.time_zone, company.currency,
        tax_rate.percent, coalesce(customer.payment_terms_days, company.payment_terms_days),
        totals.subtotal_cents, totals.tax_cents, totals.subtotal_cents + totals.tax_cents,
        to_jsonb(ARRAY(
            SELECT jsonb_build_object('storageKey', photo.storage_key, 'takenAt', photo.taken_at, 'authorName', author.name)
            FROM photos AS photo
            JOIN users AS author ON (author.company_id, author.id) = (photo.company_id, photo.taken_by)
            WHERE (photo.company_id, photo.job_id) = (draft.company_id, draft.job_id)
                AND photo.is_damage AND photo.removed_at IS NULL
                AND EXISTS (
                    SELECT FROM job_settlements
                    WHERE company_id = draft.company_id AND invoice_id = draft.id AND damage_decision <> 'waived')
            ORDER BY photo.taken_at, photo.id)),
        build_invoice_search_text(number, customer.name, customer_reference, job_title, machine_title), true
    FROM invoices AS draft
    JOIN companies AS company ON company.id = draft.company_id
    JOIN customers AS customer ON (customer.company_id, customer.id) = (draft.company_id, draft.customer_id),
    LATERAL (SELECT CASE WHEN customer.is_tax_exempt THEN 0 ELSE company.tax_rate_percent END AS percent) AS tax_rate,
    LATERAL (
        SELECT coalesce(sum(amount_cents), 0)::bigint AS subtotal_cents,
            round(coalesce(sum(amount_cents) FILTER (WHERE is_taxable), 0) * tax_rate.percent * 0.01)::bigint AS tax_cents
        FROM invoice_lines WHERE company_id = draft.company_id AND invoice_id = draft.id
    ) AS totals
    WHERE status = 'draft'
) AS invoice WHERE is_included;

CREATE VIEW unbilled_labor AS
    SELECT entry.company_id, entry.job_id, entry.id, entry.user_id, entry.start_at,
        entry.minutes AS entry_minutes, entry.minutes - settled.minutes AS minutes
    FROM labor_entries AS entry, LATERAL (
        SELECT coalesce(sum((labor_minutes ->> entry.id::text)::integer), 0) AS minutes
        FROM job_settlements WHERE company_id = entry.company_id AND job_id = entry.job_id
    ) AS settled
    WHERE entry.minutes > settled.minutes;

CREATE VIEW unbilled_parts AS
    SELECT company_id, job_id, id, name, part_number, quantity, unit, catalog_part_id, added_at
    FROM part_usages AS part
    WHERE NOT EXISTS (
        SELECT FROM job_settlements WHERE company_id = part.company_id AND job_id = part.job_id AND part.id = ANY(part_ids));

-- The invoice lines that a job's unbilled work produces at current prices: one per technician and one per part.
CREATE FUNCTION list_unbilled_lines(company_id uuid, job_id uuid)
    RETURNS TABLE (kind text, description text, quantity numeric, unit text, unit_price_cents bigint,
        is_taxable boolean, technician_id uuid, has_long_entry boolean, recorded_at timestamptz)
    LANGUAGE sql STABLE AS $$
    SELECT 'labor', 'Labor, ' || technician.name, sum(labor.minutes), '', company.labor_rate_cents,
        company.is_labor_taxable, labor.user_id, max(labor.entry_minutes) > 10 * 60, min(labor.start_at)
    FROM unbilled_labor AS labor
    JOIN companies AS company ON company.id = labor.company_id
    JOIN users AS technician ON (technician.company_id, technician.id) = (labor.company_id, labor.user_id)
    WHERE labor.company_id = $1 AND labor.job_id = $2
    GROUP BY company.id, labor.user_id, technician.name
    UNION ALL
    SELECT 'part', part.name || coalesce(' (' || nullif(part.part_number, '') || ')', ''), part.quantity, part.unit,
        catalog_part.price_cents, company.are_parts_taxable, NULL, false, part.added_at
    FROM unbilled_parts AS part
    JOIN companies AS company ON company.id = part.company_id
    -- A catalog price applies only to the catalog's unit.
    LEFT JOIN catalog_parts AS catalog_part
        ON (catalog_part.company_id, catalog_part.id, catalog_part.unit) = (part.company_id, part.catalog_part_id, part.unit)
    WHERE part.company_id = $1 AND part.job_id = $2
$$;

-- Ready to bill: the closed jobs that need a billing decision. Triggers maintain it, so its size
-- follows the backlog rather than the job history, and no writer of jobs can leave it stale.
CREATE TABLE billable_jobs (
    company_id           uuid NOT NULL,
    job_id               uuid NOT NULL,
    closed_at            timestamptz NOT NULL,
    reason               text NOT NULL
        CHECK (reason IN ('completed', 'cancelled', 'late_entries', 'reopened', 'invoice_voided')),
    labor_minutes        bigint NOT NULL,
    part_count           integer NOT NULL,
    has_undecided_damage boolean NOT NULL,
    PRIMARY KEY (company_id, job_id),
    FOREIGN KEY (company_id, job_id) REFERENCES jobs
);
CREATE INDEX ON billable_jobs (company_id, closed_at, job_id);

CREATE FUNCTION refresh_billable_job() RETURNS trigger LANGUAGE plpgsql AS $$
DECLARE
    job jobs;
BEGIN
    IF TG_TABLE_NAME = 'jobs' THEN
        job := NEW;
    ELSE
        SELECT * INTO job FROM jobs
        WHERE company_id = coalesce(NEW.company_id, OLD.company_id) AND id = coalesce(NEW.job_id, OLD.job_id);
    END IF;

    DELETE FROM billable_jobs WHERE company_id = job.company_id AND job_id = job.id;
    IF job.closed_at IS NULL THEN
        RETURN NULL;
    END IF;

    INSERT INTO billable_jobs (company_id, job_id, closed_at, reason, labor_minutes, part_count, has_undecided_damage)
    SELECT job.company_id, job.id, job.closed_at,
        CASE
            WHEN last_invoice.status = 'void' THEN 'invoice_voided'
            WHEN settled.settlement_count = 0 THEN job.status
            WHEN settled.is_since_closing THEN 'late_entries'
            ELSE 'reopened'
        END,
        labor.minutes, parts.part_count, settled.has_undecided_damage
    FROM (
        SELECT count(*) AS settlement_count, bool_or(job_closed_at = job.closed_at) AS is_since_closing,
            job.damage_flag AND count(damage_decision) FILTER (WHERE damage_note = job.damage_note) = 0 AS has_undecided_damage
        FROM job_settlements WHERE company_id = job.company_id AND job_id = job.id
    ) AS settled
    CROSS JOIN (
        SELECT coalesce(sum(minutes), 0) AS minutes FROM unbilled_labor WHERE company_id = job.company_id AND job_id = job.id
    ) AS labor
    CROSS JOIN (
        SELECT count(*) AS part_count FROM unbilled_parts WHERE company_id = job.company_id AND job_id = job.id
    ) AS parts
    CROSS JOIN (
        SELECT (array_agg(status ORDER BY number DESC NULLS FIRST))[1] AS status
        FROM invoices WHERE company_id = job.company_id AND job_id = job.id
    ) AS last_invoice
    WHERE (job.status = 'completed' AND settled.settlement_count = 0)
        OR labor.minutes > 0 OR parts.part_count > 0 OR settled.has_undecided_damage;
    RETURN NULL;
END
$$;

CREATE TRIGGER refresh_billable_job AFTER INSERT OR UPDATE OF status, closed_at, damage_flag, damage_note ON jobs
    FOR EACH ROW EXECUTE FUNCTION refresh_billable_job();
CREATE TRIGGER refresh_billable_job AFTER INSERT OR UPDATE OR DELETE ON labor_entries
    FOR EACH ROW EXECUTE FUNCTION refresh_billable_job();
CREATE TRIGGER refresh_billable_job AFTER INSERT OR DELETE ON part_usages
    FOR EACH ROW EXECUTE FUNCTION refresh_billable_job();
CREATE TRIGGER refresh_billable_job AFTER INSERT OR DELETE ON job_settlements
    FOR EACH ROW EXECUTE FUNCTION refresh_billable_job();
