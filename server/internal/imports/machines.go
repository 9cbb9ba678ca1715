package imports

import (
	"context"
	"slices"
	"strings"

	"github.com/google/uuid"

	"wrenchline/server/internal/database"
	"wrenchline/server/internal/equipment"
	"wrenchline/server/internal/maintenance"
	"wrenchline/server/internal/openapi"
)

type machineImporter struct {
	company   company
	machines  []openapi.CreateMachinePayload
	readings  []equipment.NewReading
	schedules []openapi.CreateSchedulePayload
}

func (m *machineImporter) AddRows(
	ctx context.Context,
	q database.Querier,
	rows []openapi.MachineImportRow,
) ([]openapi.ImportRowResult, error) {
	units, err := matchKeys(ctx, q, m.company.id, unitNumberKey, rows, func(row openapi.MachineImportRow) string { return row.UnitNumber })
	if err != nil {
		return nil, err
	}
	getOwnerName := func(row openapi.MachineImportRow) string { return openapi.GetValue(row.OwnerName) }
	owners, err := matchKeys(ctx, q, m.company.id, customerNameKey, rows, getOwnerName)
	if err != nil {
		return nil, err
	}
	scheduledTemplateIDs, err := m.listScheduledTemplateIDs(ctx, q, units)
	if err != nil {
		return nil, err
	}

	results := make([]openapi.ImportRowResult, len(rows))
	for index, row := range rows {
		switch unit := units[index]; {
		case unit.isNew():
			results[index] = m.addMachine(row, unit.Value, owners[index])
		case unit.IsRepeated || row.TemplateID == nil || slices.Contains(scheduledTemplateIDs[index], *row.TemplateID):
			results[index] = resultExisting
		case len(scheduledTemplateIDs[index]) >= maintenance.MaxSchedulesPerMachine:
			results[index] = newInvalidResult(openapi.ErrorCodeScheduleLimitReached, "unitNumber")
		default:
			results[index] = m.addSchedule(row, *unit.StoredID)
		}
	}
	return results, nil
}

// listScheduledTemplateIDs returns, for each match, the templates of the stored machine's schedules.
func (m *machineImporter) listScheduledTemplateIDs(ctx context.Context, q database.Querier, units []keyMatch) ([][]uuid.UUID, error) {
	machineIDs := make([]*uuid.UUID, len(units))
	for index, unit := range units {
		machineIDs[index] = unit.StoredID
	}
	return database.QueryValues[[]uuid.UUID](ctx, q, `
		SELECT ARRAY(SELECT template_id FROM pm_schedules WHERE company_id = $1 AND machine_id = requested.id AND NOT is_archived)
		FROM unnest($2::uuid[]) WITH ORDINALITY AS requested (id, position)
		ORDER BY position`, m.company.id, machineIDs)
}

func (m *machineImporter) addMachine(row openapi.MachineImportRow, unitNumber string, owner keyMatch) openapi.ImportRowResult {
	isShopOwned := owner.Value == "" || strings.EqualFold(owner.Value, m.company.name)
	if owner.StoredID == nil && !isShopOwned {
		return newInvalidResult(openapi.ErrorCodeNotFound, "ownerName")
	}
	takenAt, errorCode := m.company.parseTime(row.TakenAt)
	if errorCode != "" {
		return newInvalidResult(errorCode, "takenAt")
	}
	machineID := generateID()
	if row.TemplateID != nil {
		if result := m.addSchedule(row, machineID); result.Status == openapi.ImportRowStatusInvalid {
			return result
		}
	}

	m.machines = append(m.machines, openapi.CreateMachinePayload{
		ID:              machineID,
		UnitNumber:      unitNumber,
		Serial:          openapi.GetValue(row.Serial),
		Make:            openapi.GetValue(row.Make),
		Model:           openapi.GetValue(row.Model),
		Year:            row.Year,
		Description:     openapi.GetValue(row.Description),
		OwnerCustomerID: owner.StoredID,
	})
	if row.Hours != nil {
		m.readings = append(m.readings, equipment.NewReading{ID: generateID(), MachineID: machineID, Hours: *row.Hours, TakenAt: takenAt})
	}
	return resultNew
}

func (m *machineImporter) addSchedule(row openapi.MachineImportRow, machineID uuid.UUID) openapi.ImportRowResult {
	if row.IntervalHours == nil && row.IntervalDays == nil {
		return newInvalidResult(openapi.ErrorCodeIntervalRequired, "intervalHours")
	}
	lastDoneAt, errorCode := m.company.parseTime(row.LastDoneAt)
	if errorCode != "" {
		return newInvalidResult(errorCode, "lastDoneAt")
	}
	m.schedules = append(m.schedules, openapi.CreateSchedulePayload{
		ID:            generateID(),
		MachineID:     machineID,
		TemplateID:    *row.TemplateID,
		IntervalHours: row.IntervalHours,
		IntervalDays:  row.IntervalDays,
		LastDoneHours: row.LastDoneHours,
		LastDoneAt:    &lastDoneAt,
	})
	return resultNewSchedule
}

func (m *machineImporter) InsertRecords(ctx context.Context, tx *database.CompanyTx) error {
	if err := equipment.InsertMachines(ctx, tx, m.machines); err != nil {
		return err
	}
	if err := maintenance.InsertReadings(ctx, tx, m.readings); err != nil {
		return err
	}
	return maintenance.InsertSchedules(ctx, tx, m.schedules)
}
