package systemtest

// callerKind is a column of the expectation tables.
type callerKind int

const (
	anonymous callerKind = iota
	// disabledAdmin holds tokens from before the account was disabled.
	disabledAdmin
	// otherTechnician works in the same company and has no job.
	otherTechnician
	// technician is the assignee of the scenario's jobs.
	technician
	dispatcher
	admin
	// otherCompanyAdmin succeeds only where the request names no record, and then acts on their own company.
	otherCompanyAdmin
	callerKindCount
)

var callerNames = [callerKindCount]string{
	"anonymous", "disabled administrator", "other technician", "technician", "dispatcher", "administrator", "other company's administrator",
}

// routeStatuses holds the HTTP status for each callerKind. POST /outbox is in operationStatuses.
var routeStatuses = map[string][callerKindCount]int{
	"GET /healthz": {200, 200, 200, 200, 200, 200, 200},
	"GET /readyz":  {200, 200, 200, 200, 200, 200, 200},

	"POST /auth/login":           {401, 403, 200, 200, 200, 200, 200},
	"POST /auth/refresh":         {401, 403, 200, 200, 200, 200, 200},
	"POST /me/password":          {401, 403, 200, 200, 200, 200, 200},
	"POST /auth/office/login":    {401, 403, 403, 403, 200, 200, 200},
	"POST /auth/office/refresh":  {401, 403, 403, 403, 200, 200, 200},
	"POST /auth/office/password": {401, 403, 403, 403, 200, 200, 200},
	"POST /auth/logout":          {204, 204, 204, 204, 204, 204, 204},
	"POST /auth/office/logout":   {204, 204, 204, 204, 204, 204, 204},
	// The link's token is the credential.
	"POST /auth/password-link/inspect": {200, 200, 200, 200, 200, 200, 200},
	"POST /auth/password-link/redeem":  {204, 204, 204, 204, 204, 204, 204},
	// 4401 and 4403 are WebSocket close codes.
	"GET /push": {4401, 4403, 101, 101, 101, 101, 101},

	"GET /sync":                   {401, 403, 200, 200, 200, 200, 200},
	"GET /machines/{id}/history":  {401, 403, 200, 200, 200, 200, 404},
	"GET /machines/{id}/readings": {401, 403, 200, 200, 200, 200, 404},
	"GET /photos/{id}":            {401, 403, 200, 200, 200, 200, 404},
	"POST /photos":                {401, 403, 404, 200, 200, 200, 404},
	"POST /me/deletion-request":   {401, 403, 204, 204, 204, 204, 204},

	"GET /company":                           {401, 403, 403, 403, 200, 200, 200},
	"GET /setup-progress":                    {401, 403, 403, 403, 200, 200, 200},
	"GET /users":                             {401, 403, 403, 403, 200, 200, 200},
	"GET /customers":                         {401, 403, 403, 403, 200, 200, 200},
	"GET /dispatch-board":                    {401, 403, 403, 403, 200, 200, 200},
	"GET /jobs":                              {401, 403, 403, 403, 200, 200, 200},
	"GET /damage-reports":                    {401, 403, 403, 403, 200, 200, 200},
	"GET /job-reviews":                       {401, 403, 403, 403, 200, 200, 200},
	"GET /machines":                          {401, 403, 403, 403, 200, 200, 200},
	"GET /readings":                          {401, 403, 403, 403, 200, 200, 200},
	"GET /unit-numbers/next":                 {401, 403, 403, 403, 200, 200, 200},
	"GET /templates":                         {401, 403, 403, 403, 200, 200, 200},
	"GET /schedules":                         {401, 403, 403, 403, 200, 200, 200},
	"GET /inventory/parts":                   {401, 403, 403, 403, 200, 200, 200},
	"GET /inventory/parts/{id}/movements":    {401, 403, 403, 403, 200, 200, 200},
	"GET /inventory/stock":                   {401, 403, 403, 403, 200, 200, 200},
	"GET /billable-jobs":                     {401, 403, 403, 403, 200, 200, 200},
	"GET /invoices":                          {401, 403, 403, 403, 200, 200, 200},
	"GET /payments":                          {401, 403, 403, 403, 200, 200, 200},
	"GET /credit-notes":                      {401, 403, 403, 403, 200, 200, 200},
	"GET /aging":                             {401, 403, 403, 403, 200, 200, 200},
	"GET /invoice-lines":                     {401, 403, 403, 403, 200, 200, 200},
	"GET /payment-entries":                   {401, 403, 403, 403, 200, 200, 200},
	"GET /credit-note-entries":               {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/summary":                   {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/revenue":                   {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/revenue/customers":         {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/revenue/entries":           {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/labor":                     {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/labor/jobs":                {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/maintenance-cost":          {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/maintenance-cost/machines": {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/maintenance-cost/jobs":     {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/damage":                    {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/damage/calls":              {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/unbilled":                  {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/unbilled/jobs":             {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/service":                   {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/service/calls":             {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/pm-on-time":                {401, 403, 403, 403, 200, 200, 200},
	"GET /reports/pm-on-time/jobs":           {401, 403, 403, 403, 200, 200, 200},
	"POST /imports":                          {401, 403, 403, 403, 200, 200, 200},
	"POST /imports/due-jobs":                 {401, 403, 403, 403, 204, 204, 204},

	"GET /customers/{id}":               {401, 403, 403, 403, 200, 200, 404},
	"GET /customers/{id}/balance":       {401, 403, 403, 403, 200, 200, 404},
	"GET /customers/{id}/statement":     {401, 403, 403, 403, 200, 200, 404},
	"GET /customers/{id}/statement/pdf": {401, 403, 403, 403, 200, 200, 404},
	"GET /jobs/{id}":                    {401, 403, 403, 403, 200, 200, 404},
	"GET /jobs/{id}/activity":           {401, 403, 403, 403, 200, 200, 404},
	"GET /jobs/{id}/billing":            {401, 403, 403, 403, 200, 200, 404},
	"GET /jobs/{id}/report":             {401, 403, 403, 403, 200, 200, 404},
	"GET /machines/{id}":                {401, 403, 403, 403, 200, 200, 404},
	"GET /inventory/parts/{id}":         {401, 403, 403, 403, 200, 200, 404},
	"GET /invoices/{id}":                {401, 403, 403, 403, 200, 200, 404},
	"GET /invoices/{id}/pdf":            {401, 403, 403, 403, 200, 200, 404},
	"GET /credit-notes/{id}/pdf":        {401, 403, 403, 403, 200, 200, 404},
	"POST /unit-labels":                 {401, 403, 403, 403, 200, 200, 404},
	"POST /invoices/{id}/emails":        {401, 403, 403, 403, 204, 204, 404},

	"PATCH /company":                      {401, 403, 403, 403, 403, 200, 200},
	"POST /users":                         {401, 403, 403, 403, 403, 201, 201},
	"PATCH /users/{id}":                   {401, 403, 403, 403, 403, 200, 404},
	"POST /users/{id}/password-link":      {401, 403, 403, 403, 403, 201, 404},
	"DELETE /users/{id}/deletion-request": {401, 403, 403, 403, 403, 204, 404},
	"DELETE /users/{id}/personal-data":    {401, 403, 403, 403, 403, 204, 404},
}

// operationStatuses holds the status of POST /outbox for each op and callerKind.
var operationStatuses = map[string][callerKindCount]int{
	"createCall":   {401, 403, 200, 200, 200, 200, 404},
	"replaceMeter": {401, 403, 200, 200, 200, 200, 404},

	"startTimer":          {401, 403, 403, 200, 200, 200, 404},
	"stopTimer":           {401, 403, 403, 200, 200, 200, 404},
	"saveLaborEntry":      {401, 403, 403, 200, 200, 200, 404},
	"removeLaborEntry":    {401, 403, 403, 200, 200, 200, 404},
	"saveFindings":        {401, 403, 403, 200, 200, 200, 404},
	"completeCall":        {401, 403, 403, 200, 200, 200, 404},
	"holdCall":            {401, 403, 403, 200, 200, 200, 404},
	"resumeCall":          {401, 403, 403, 200, 200, 200, 404},
	"addPart":             {401, 403, 403, 200, 200, 200, 404},
	"removePart":          {401, 403, 403, 200, 200, 200, 404},
	"flagDamage":          {401, 403, 403, 200, 200, 200, 404},
	"removePhoto":         {401, 403, 403, 200, 200, 200, 404},
	"signJob":             {401, 403, 403, 200, 200, 200, 404},
	"recordReading":       {401, 403, 403, 200, 200, 200, 404},
	"voidReading":         {401, 403, 403, 200, 200, 200, 404},
	"answerChecklistItem": {401, 403, 403, 200, 200, 200, 404},
	"addChecklistItem":    {401, 403, 403, 200, 200, 200, 404},
	"completePmJob":       {401, 403, 403, 200, 200, 200, 404},

	"saveCustomer":    {401, 403, 403, 403, 200, 200, 200},
	"createMachine":   {401, 403, 403, 403, 200, 200, 200},
	"saveCatalogPart": {401, 403, 403, 403, 200, 200, 200},
	"saveTemplate":    {401, 403, 403, 403, 200, 200, 200},
	// It skips the machines that it cannot schedule, including unknown ones.
	"applySchedule": {401, 403, 403, 403, 200, 200, 200},

	"archiveCustomer":    {401, 403, 403, 403, 200, 200, 404},
	"updateMachine":      {401, 403, 403, 403, 200, 200, 404},
	"receiveStock":       {401, 403, 403, 403, 200, 200, 404},
	"countStock":         {401, 403, 403, 403, 200, 200, 404},
	"updateCall":         {401, 403, 403, 403, 200, 200, 404},
	"assignJob":          {401, 403, 403, 403, 200, 200, 404},
	"cancelJob":          {401, 403, 403, 403, 200, 200, 404},
	"reopenCall":         {401, 403, 403, 403, 200, 200, 404},
	"reviewDamage":       {401, 403, 403, 403, 200, 200, 404},
	"resolveReviewItems": {401, 403, 403, 403, 200, 200, 404},
	"archiveTemplate":    {401, 403, 403, 403, 200, 200, 404},
	"createSchedule":     {401, 403, 403, 403, 200, 200, 404},
	"updateSchedule":     {401, 403, 403, 403, 200, 200, 404},
	"archiveSchedule":    {401, 403, 403, 403, 200, 200, 404},
	"startService":       {401, 403, 403, 403, 200, 200, 404},
	"undoNonBillable":    {401, 403, 403, 403, 200, 200, 404},
	"updateInvoiceDraft": {401, 403, 403, 403, 200, 200, 404},
	"deleteInvoiceDraft": {401, 403, 403, 403, 200, 200, 404},
	"saveInvoiceLine":    {401, 403, 403, 403, 200, 200, 404},
	"removeInvoiceLine":  {401, 403, 403, 403, 200, 200, 404},
	"issueInvoice":       {401, 403, 403, 403, 200, 200, 404},
	"voidInvoice":        {401, 403, 403, 403, 200, 200, 404},
	"recordPayment":      {401, 403, 403, 403, 200, 200, 404},
	"voidPayment":        {401, 403, 403, 403, 200, 200, 404},
	"applyCredit":        {401, 403, 403, 403, 200, 200, 404},
	"issueCreditNote":    {401, 403, 403, 403, 200, 200, 404},
	"voidCreditNote":     {401, 403, 403, 403, 200, 200, 404},

	// An unknown part has no stock, and an unknown job is not billable.
	"transferStock":       {401, 403, 403, 403, 200, 200, 422},
	"draftInvoice":        {401, 403, 403, 403, 200, 200, 422},
	"markJobsNonBillable": {401, 403, 403, 403, 200, 200, 422},
}
