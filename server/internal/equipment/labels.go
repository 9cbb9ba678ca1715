package equipment

import (
	"context"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
	"wrenchline/server/internal/pdf"
)

var labelSheets = map[openapi.LabelSheet]pdf.LabelSheet{
	openapi.LabelSheetLetter: pdf.LetterLabelSheet,
	openapi.LabelSheetA4:     pdf.A4LabelSheet,
}

// RenderLabels returns a PDF with one label for each requested machine, in unit number order.
func RenderLabels(ctx context.Context, q database.Querier, actor database.Actor, request openapi.UnitLabelRequest) ([]byte, error) {
	labels, err := database.QueryRecords[pdf.UnitLabel](ctx, q, `
		SELECT company.name AS company_name, unit_number, serial, coalesce(nullif(description, ''), btrim(make || ' ' || model)) AS description
		FROM machines JOIN companies AS company ON company.id = company_id
		WHERE company_id = $1 AND machines.id = ANY($2) ORDER BY lower(unit_number)`, actor.CompanyID, request.MachineIds)
	if err != nil {
		return nil, err
	}
	if len(labels) == 0 {
		return nil, apperror.NewNotFound("machineIds", request.MachineIds[0])
	}
	return pdf.RenderUnitLabels(labelSheets[request.Sheet], labels)
}
