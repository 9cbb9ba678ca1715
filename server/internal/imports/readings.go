package imports

import (
	"context"
	"time"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/maintenance"
	"wrenchline/server/internal/openapi"
)

type readingImporter struct {
	company  company
	readings []equipment.NewReading
}

// readingCandidate is a valid row that may repeat a stored reading.
type readingCandidate struct {
	equipment.NewReading
	// Date is nil for a row without a date, which matches a reading of any day.
	Date     *string `json:"date"`
	RowIndex int     `json:"row_index"`
}

func (r *readingImporter) AddRows(
	ctx context.Context,
	q database.Querier,
	rows []openapi.ReadingImportRow,
) ([]openapi.ImportRowResult, error) {
	units, err := matchKeys(ctx, q, r.company.id, unitNumberKey, rows, func(row openapi.ReadingImportRow) string { return row.UnitNumber })
	if err != nil {
		return nil, err
	}

	results := make([]openapi.ImportRowResult, len(rows))
	var candidates []readingCandidate
	for index, row := range rows {
		takenAt, errorCode := r.company.parseTime(row.TakenAt)
		switch machineID := units[index].StoredID; {
		case machineID == nil:
			results[index] = newInvalidResult(openapi.ErrorCodeNotFound, "unitNumber")
		case errorCode != "":
			results[index] = newInvalidResult(errorCode, "takenAt")
		default:
			reading := equipment.NewReading{ID: generateID(), MachineID: *machineID, Hours: row.Hours, TakenAt: takenAt}
			candidate := readingCandidate{NewReading: reading, RowIndex: index}
			if row.TakenAt != nil {
				candidate.Date = new(takenAt.Format(time.DateOnly))
			}
			candidates = append(candidates, candidate)
		}
	}

	isDuplicate, err := r.findDuplicates(ctx, q, candidates)
	if err != nil {
		return nil, err
	}
	for index, candidate := range candidates {
		if isDuplicate[index] {
			results[candidate.RowIndex] = resultExisting
		} else {
			results[candidate.RowIndex] = resultNew
			r.readings = append(r.readings, candidate.NewReading)
		}
	}
	return results, nil
}

// findDuplicates also matches voided readings, so that a second import does not restore a mistake.
func (r *readingImporter) findDuplicates(ctx context.Context, q database.Querier, candidates []readingCandidate) ([]bool, error) {
	return database.QueryValues[bool](ctx, q, `
		SELECT row_number() OVER (PARTITION BY machine_id, hours, date ORDER BY row_index) > 1 OR EXISTS (
			SELECT FROM meter_readings AS stored
			WHERE company_id = $1 AND stored.machine_id = candidate.machine_id AND stored.hours = candidate.hours
				AND (date IS NULL OR date = (taken_at AT TIME ZONE $3)::date))
		FROM json_to_recordset($2) AS candidate (machine_id uuid, hours numeric(10, 2), date date, row_index integer)
		ORDER BY row_index`, r.company.id, candidates, r.company.now.Location().String())
}

func (r *readingImporter) InsertRecords(ctx context.Context, tx *database.CompanyTx) error {
	return maintenance.InsertReadings(ctx, tx, r.readings)
}
