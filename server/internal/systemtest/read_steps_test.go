package systemtest

const marchQuery = "?from=2026-03-01&to=2026-03-31"

func (s *scenario) readRecords() {
	for _, path := range []string{
		"/healthz", "/readyz", "/sync", "/company", "/setup-progress", "/users", "/customers",
		"/dispatch-board", "/jobs", "/damage-reports?isReviewed=true", "/job-reviews",
		"/machines", "/readings?machineId=" + machineID.String(), "/unit-numbers/next", "/templates", "/schedules?withinDays=30",
		"/inventory/parts", "/inventory/stock",
		"/billable-jobs", "/invoices", "/payments", "/credit-notes", "/aging?asOf=2026-03-31",
	} {
		s.getPath(path)
	}
	for _, path := range []string{"/invoice-lines", "/payment-entries", "/credit-note-entries"} {
		s.getPath(path + marchQuery)
	}
	for _, report := range []string{
		"summary", "service", "service/calls", "pm-on-time", "pm-on-time/jobs", "revenue", "revenue/customers", "revenue/entries", "labor",
		"maintenance-cost", "maintenance-cost/machines", "maintenance-cost/jobs", "damage", "damage/calls", "unbilled", "unbilled/jobs",
	} {
		s.getPath("/reports/" + report + marchQuery)
	}
	s.getPath("/reports/labor/jobs" + marchQuery + "&technicianId=" + s.Technician.ID.String())
	for _, suffix := range []string{"", "/balance", "/statement" + marchQuery, "/statement/pdf" + marchQuery} {
		s.getPath("/customers/{id}"+suffix, customerID)
	}
	for _, suffix := range []string{"", "/activity", "/billing", "/report"} {
		s.getPath("/jobs/{id}"+suffix, callID)
	}
	for _, suffix := range []string{"", "/readings", "/history"} {
		s.getPath("/machines/{id}"+suffix, machineID)
	}
	s.getPath("/photos/{id}", damagePhotoID)
	s.getPath("/inventory/parts/{id}", catalogPartID)
	s.getPath("/inventory/parts/{id}/movements", catalogPartID)
	s.getPath("/invoices/{id}", invoiceID)
	s.getPath("/invoices/{id}/pdf", invoiceID)
	s.getPath("/credit-notes/{id}/pdf", creditNoteID)
}
