// Package imports checks and stores batches of spreadsheet rows.
package imports

import (
	"context"
	"encoding/json"
	"errors"
	"fmt"
	"maps"

	"github.com/getkin/kin-openapi/openapi3"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/contract"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

var (
	resultNew         = openapi.ImportRowResult{Status: openapi.ImportRowStatusNew}
	resultNewSchedule = openapi.ImportRowResult{Status: openapi.ImportRowStatusNewSchedule}
	resultExisting    = openapi.ImportRowResult{Status: openapi.ImportRowStatusExisting}
)

// importer collects the records of one batch.
type importer[Row any] interface {
	// AddRows compares rows with the stored records and returns one result for each. It writes nothing.
	AddRows(ctx context.Context, q database.Querier, rows []Row) ([]openapi.ImportRowResult, error)
	InsertRecords(ctx context.Context, tx *database.CompanyTx) error
}

// ImportBatch returns one result for each row, and stores the new rows unless the batch is a dry run.
func ImportBatch(
	ctx context.Context,
	db *database.DB,
	apiContract *contract.Contract,
	actor database.Actor,
	batch openapi.ImportBatch,
) ([]openapi.ImportRowResult, error) {
	target, err := loadCompany(ctx, db, actor.CompanyID)
	if err != nil {
		return nil, err
	}
	switch batch.Kind {
	case openapi.ImportKindMachines:
		return runImporter(ctx, db, apiContract, actor, batch, &machineImporter{company: target})
	case openapi.ImportKindCustomers:
		return runImporter(ctx, db, apiContract, actor, batch, &customerImporter{company: target})
	case openapi.ImportKindReadings:
		return runImporter(ctx, db, apiContract, actor, batch, &readingImporter{company: target})
	case openapi.ImportKindParts:
		return runImporter(ctx, db, apiContract, actor, batch, &partImporter{company: target})
	default:
		return nil, fmt.Errorf("kind %q has no importer", batch.Kind)
	}
}

func runImporter[Row any](
	ctx context.Context,
	db *database.DB,
	apiContract *contract.Contract,
	actor database.Actor,
	batch openapi.ImportBatch,
	rowImporter importer[Row],
) ([]openapi.ImportRowResult, error) {
	rowSchema := apiContract.GetSchema("ImportRowSchemas").Properties[string(batch.Kind)].Value
	results := make([]openapi.ImportRowResult, len(batch.Rows))
	var validRows []Row
	var validIndexes []int
	for index, value := range batch.Rows {
		if schemaError, ok := errors.AsType[*apperror.Error](contract.ValidateValue(rowSchema, value)); ok {
			results[index] = newInvalidResult(schemaError.Code, schemaError.Field)
			continue
		}
		row, err := decodeRow[Row](rowSchema, value)
		if err != nil {
			return nil, fmt.Errorf("decode row %d: %w", index, err)
		}
		validRows, validIndexes = append(validRows, row), append(validIndexes, index)
	}

	var validResults []openapi.ImportRowResult
	var err error
	if batch.IsDryRun {
		validResults, err = rowImporter.AddRows(ctx, db, validRows)
	} else {
		validResults, err = storeRows(ctx, db, actor, batch, rowImporter, validRows)
	}
	if err != nil {
		return nil, err
	}
	for position, index := range validIndexes {
		results[index] = validResults[position]
	}
	return results, nil
}

func decodeRow[Row any](rowSchema *openapi3.Schema, value map[string]any) (Row, error) {
	// json.Unmarshal ignores case, so it would bind an unvalidated "Year" to the field of "year".
	maps.DeleteFunc(value, func(name string, _ any) bool { return rowSchema.Properties[name] == nil })
	var row Row
	encoded, err := json.Marshal(value)
	if err == nil {
		err = json.Unmarshal(encoded, &row)
	}
	return row, err
}

// storeRows compares under the company's lock, so that concurrent imports of one file store each row once.
func storeRows[Row any](
	ctx context.Context,
	db *database.DB,
	actor database.Actor,
	batch openapi.ImportBatch,
	rowImporter importer[Row],
	rows []Row,
) ([]openapi.ImportRowResult, error) {
	var results []openapi.ImportRowResult
	err := database.RunCompanyTx(ctx, db, actor, func(tx *database.CompanyTx) (err error) {
		if results, err = rowImporter.AddRows(ctx, tx, rows); err != nil {
			return err
		}
		return rowImporter.InsertRecords(ctx, tx)
	})
	if err != nil {
		return nil, err
	}
	return results, refreshStatistics(ctx, db, batch)
}

func newInvalidResult(code openapi.ErrorCode, field string) openapi.ImportRowResult {
	return openapi.ImportRowResult{Status: openapi.ImportRowStatusInvalid, Code: &code, Field: &field}
}
