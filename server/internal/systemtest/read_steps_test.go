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
	for _, path := range []string{"/invoice-lines", "/payment-entries", "/credit-note-entries", "/reports/summary"} {
		s.getPath(path + marchQuery)
	}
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
