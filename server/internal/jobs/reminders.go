package jobs

import (
	"context"
	"errors"
	"slices"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/notifications"
)

// remindersPerTx bounds how long the scan holds a company's lock.
const remindersPerTx = 100

// dueRemindersSQL derives the ids that push.yaml defines, and omits those that are already stored.
const dueRemindersSQL = `
	SELECT due.* FROM (
		SELECT company_id, assignee_id AS user_id, id AS job_id, 'reminder' AS kind,
			concat_ws(':', 'reminder', id, floor(extract(epoch FROM assigned_at)),
				extract(day FROM $1::timestamptz - interval '2 hours' - assigned_at)) AS id
		FROM jobs WHERE status = 'assigned' AND type = 'call' AND assigned_at <= $1::timestamptz - interval '2 hours'
		UNION ALL
		SELECT company_id, user_id, job_id, 'long_timer', 'long_timer:' || id
		FROM labor_entries WHERE end_at IS NULL AND start_at <= $1::timestamptz - interval '10 hours'
	) AS due
	JOIN users ON users.company_id = due.company_id AND users.id = due.user_id AND users.active
	WHERE NOT EXISTS (SELECT FROM notifications WHERE company_id = due.company_id AND user_id = due.user_id AND id = due.id)`

type dueReminder struct {
	notifications.NewNotification
	CompanyID uuid.UUID
}

// CreateReminders notifies the assignee of a call unstarted for 2 hours, daily from then on, and the
// owner of a timer that has run for 10 hours, once. Only one process may run it at a time.
func CreateReminders(ctx context.Context, db *database.DB) error {
	reminders, err := database.QueryRecords[dueReminder](ctx, db, dueRemindersSQL, db.Now())
	remindersByCompany := map[uuid.UUID][]dueReminder{}
	for _, reminder := range reminders {
		remindersByCompany[reminder.CompanyID] = append(remindersByCompany[reminder.CompanyID], reminder)
	}
	for companyID, companyReminders := range remindersByCompany {
		for batch := range slices.Chunk(companyReminders, remindersPerTx) {
			err = errors.Join(err, insertReminders(ctx, db, companyID, batch))
		}
	}
	return err
}

func insertReminders(ctx context.Context, db *database.DB, companyID uuid.UUID, reminders []dueReminder) error {
	return database.RunCompanyTx(ctx, db, database.Actor{CompanyID: companyID}, func(tx *database.CompanyTx) error {
		for _, reminder := range reminders {
			if err := notifications.InsertNotification(ctx, tx, reminder.NewNotification); err != nil {
				return err
			}
		}
		return nil
	})
}
