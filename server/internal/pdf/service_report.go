package pdf

import (
	"time"

	"wrenchline/server/internal/openapi"
)

// ServiceReport is the customer's record of a call or PM job. It holds no prices.
type ServiceReport struct {
	JobTitle          string
	MachineTitle      string
	CustomerName      string
	CustomerReference string
	TechnicianName    string
	Status            openapi.JobStatus
	CreatedAt         time.Time
	ClosedAt          *time.Time
	MeterHours        *float64
	Complaint         string
	Findings          string
	DamageNote        string
	Checklist         []openapi.ChecklistResult
	Labor             []ReportedLabor
	Parts             []openapi.PartUsage
	Signature         *openapi.Signature
}

// ReportedLabor is a finished labor entry.
type ReportedLabor struct {
	TechnicianName string
	StartAt        time.Time
	Minutes        int
}

var (
	checklistColumns = []tableColumn{{"Item", 230, false}, {"Result", 80, false}, {"Note", 206, false}}
	laborColumns     = []tableColumn{{"Technician", 230, false}, {"Started", 196, false}, {"Time", 90, true}}
	partColumns      = []tableColumn{{"Name", 230, false}, {"Part number", 196, false}, {"Quantity", 90, true}}

	checklistAnswerNames = map[string]string{"pass": "Pass", "fail": "FAIL", "na": "N/A", "": "Not checked"}
)

// RenderServiceReport returns the report without the sections that the job has nothing for.
func RenderServiceReport(issuer Issuer, report ServiceReport, photos []Photo) ([]byte, error) {
	l := startDocument(issuer, "Service report")
	closing := field{"Completed", issuer.formatTime(report.ClosedAt)}
	if report.Status == openapi.JobStatusCancelled {
		closing.name = "Cancelled"
	}
	if report.ClosedAt == nil {
		l.writeNotice("This job is not completed.")
	}
	meter := field{name: "Hour meter"}
	if report.MeterHours != nil {
		meter.value = formatQuantity(*report.MeterHours, "h")
	}
	l.writeFields(
		field{"Machine", report.MachineTitle}, field{"Job", report.JobTitle}, field{"Customer", report.CustomerName},
		field{"Technician", report.TechnicianName}, field{"Opened", issuer.formatTime(&report.CreatedAt)}, closing,
		meter, field{"Your reference", report.CustomerReference},
	)

	l.writeSection("Complaint", report.Complaint)
	l.writeSection("Findings", report.Findings)
	l.writeSection("Damage", report.DamageNote)
	l.writeTableSection("Checklist", checklistColumns, formatChecklist(report.Checklist))
	l.writeTableSection("Labor", laborColumns, formatLabor(issuer, report.Labor))
	l.writeTableSection("Parts and fluids", partColumns, formatParts(report.Parts))
	if report.Signature != nil {
		l.writeSignature(issuer, *report.Signature)
	}
	l.writePhotos(issuer, "Photos", photos)
	return l.encodePages()
}

func formatChecklist(items []openapi.ChecklistResult) (rows [][]string) {
	for _, item := range items {
		rows = append(rows, []string{item.Text, checklistAnswerNames[string(openapi.GetValue(item.Result))], item.Note})
	}
	return rows
}

func formatLabor(issuer Issuer, entries []ReportedLabor) (rows [][]string) {
	totalMinutes := 0
	for _, entry := range entries {
		rows = append(rows, []string{entry.TechnicianName, issuer.formatTime(&entry.StartAt), formatMinutes(entry.Minutes)})
		totalMinutes += entry.Minutes
	}
	if len(entries) > 1 {
		rows = append(rows, []string{"Total", "", formatMinutes(totalMinutes)})
	}
	return rows
}

func formatParts(parts []openapi.PartUsage) (rows [][]string) {
	for _, part := range parts {
		rows = append(rows, []string{part.Name, part.PartNumber, formatQuantity(part.Quantity, string(part.Unit))})
	}
	return rows
}
