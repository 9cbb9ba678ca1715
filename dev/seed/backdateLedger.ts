import { runQuery } from '../server/databases';

/** An invoice, credit note or payment, and how many days old it is to be. */
export interface DocumentAge {
  id: string;
  ageDays: number;
}

const BACKDATE_SQL = `
  WITH age AS (
    SELECT * FROM unnest($1::uuid[], $2::integer[]) AS age (document_id, days)
  ), updated_invoices AS (
    UPDATE invoices SET issue_date = issue_date - days, due_date = due_date - days,
      created_at = created_at - make_interval(days => days)
    FROM age WHERE id = document_id
  ), updated_credit_notes AS (
    UPDATE credit_notes SET issue_date = issue_date - days FROM age WHERE id = document_id
  ), updated_payments AS (
    UPDATE payments SET entry_date = entry_date - days, received_date = received_date - days
    FROM age WHERE id = document_id
  )
  UPDATE receivable_entries SET
    entry_date = entry_date - days,
    due_date = due_date - (SELECT days FROM age WHERE document_id = invoice_id)
  FROM age WHERE document_id = coalesce(payment_id, credit_note_id, invoice_id)`;

/** The API dates every ledger entry today, so this is the one step of seeding that writes SQL. */
export async function backdateLedger(databaseUrl: string, ages: DocumentAge[]): Promise<void> {
  await runQuery(new URL(databaseUrl).pathname.slice(1), BACKDATE_SQL, [
    ages.map(age => age.id),
    ages.map(age => age.ageDays),
  ]);
}
