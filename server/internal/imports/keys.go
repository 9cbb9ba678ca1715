package imports

import (
	"context"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
)

// naturalKey is the column that identifies a record in a spreadsheet. It is unique without regard to case.
type naturalKey struct {
	table  database.Collection
	column string
}

var (
	unitNumberKey   = naturalKey{database.Machines, "unit_number"}
	customerNameKey = naturalKey{database.Customers, "name"}
	partNumberKey   = naturalKey{database.CatalogParts, "part_number"}
)

// keyMatch relates one row's key to the stored records and to the rows before it.
type keyMatch struct {
	// Value is the trimmed key.
	Value      string
	StoredID   *uuid.UUID
	IsRepeated bool
}

func (m keyMatch) isNew() bool {
	return m.StoredID == nil && !m.IsRepeated
}

// matchKeys returns one match for each row. PostgreSQL folds the case, as it does for the unique index.
func matchKeys[Row any](
	ctx context.Context,
	q database.Querier,
	companyID uuid.UUID,
	key naturalKey,
	rows []Row,
	getValue func(Row) string,
) ([]keyMatch, error) {
	values := make([]string, len(rows))
	for index, row := range rows {
		values[index] = strings.TrimSpace(getValue(row))
	}
	return database.QueryRecords[keyMatch](ctx, q, `
		SELECT value,
			(SELECT id FROM `+string(key.table)+` WHERE company_id = $1 AND lower(`+key.column+`) = lower(value)) AS stored_id,
			row_number() OVER (PARTITION BY lower(value) ORDER BY position) > 1 AS is_repeated
		FROM unnest($2::text[]) WITH ORDINALITY AS requested (value, position)
		ORDER BY position`, companyID, values)
}

// generateID returns ascending ids, so that a batch writes to few index pages.
func generateID() uuid.UUID {
	return uuid.Must(uuid.NewV7())
}
