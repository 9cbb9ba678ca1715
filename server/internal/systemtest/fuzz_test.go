package systemtest

import (
	"bytes"
	"encoding/base64"
	"encoding/json"
	"fmt"
	"maps"
	"net/http"
	"net/url"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"wrenchline/server/internal/apitest"
)

// edgeValues are JSON values that a decoder or PostgreSQL treats specially.
var edgeValues = []string{
	`null`, `true`, `0`, `-1`, `0.0001`, `1e3`, `1e-999999`, `9223372036854775808`, `""`, `"\u0000"`, `"\ud83d"`, `[]`, `[null]`, `{}`,
	`"1900-01-01T00:00:00+23:59"`, `"2999-12-31T23:59:59Z"`, `"2026-02-30"`, `"urn:uuid:` + callID.String() + `"`,
}

// FuzzCursor sends its input both as a cursor and as the content of one.
func FuzzCursor(f *testing.F) {
	shop := apitest.NewShop(f)
	recordScenario(f, shop)
	syncPosition, err := base64.RawURLEncoding.DecodeString(shop.Technician.PullPage().Cursor)
	require.NoError(f, err)
	f.Add(string(syncPosition))
	for _, value := range edgeValues {
		f.Add(value)
		f.Add(fmt.Sprintf(`{"t":%s}`, value))
		f.Add(fmt.Sprintf(`%s,"r":%s,"f":%[2]s}`, bytes.TrimSuffix(syncPosition, []byte("}")), value))
	}

	f.Fuzz(func(t *testing.T, content string) {
		client := shop.Technician.BindTest(t)
		machinePath := "/machines/" + machineID.String()
		for _, prefix := range []string{"/sync?since=", machinePath + "/history?cursor=", machinePath + "/readings?cursor="} {
			requireNoServerError(t, client.Get(prefix+url.QueryEscape(content)))
			requireNoServerError(t, client.Get(prefix+base64.RawURLEncoding.EncodeToString([]byte(content))))
		}
	})
}

// FuzzOperationBody mutates the bytes of valid operations.
func FuzzOperationBody(f *testing.F) {
	shop := apitest.NewShop(f)
	for _, operation := range listOperations(recordScenario(f, shop)) {
		operation["id"] = uuid.Nil
		body, err := json.Marshal(operation)
		require.NoError(f, err)
		f.Add(body)
	}

	f.Fuzz(func(t *testing.T, body []byte) {
		// With a repeated id the server would stop at the idempotency record.
		body = bytes.Replace(body, []byte(uuid.Nil.String()), []byte(uuid.NewString()), 1)
		client := shop.Admin.BindTest(t)
		request := client.NewRequest(http.MethodPost, "/outbox", bytes.NewReader(body))
		request.Header.Set("Content-Type", "application/json")
		requireNoServerError(t, client.SendRequest(request))
	})
}

// FuzzOperationField puts one JSON value in each payload field of a valid operation in turn.
func FuzzOperationField(f *testing.F) {
	shop := apitest.NewShop(f)
	operations := listOperations(recordScenario(f, shop))
	for index := range operations {
		for _, value := range edgeValues {
			f.Add(uint8(index), value)
		}
	}

	f.Fuzz(func(t *testing.T, operationIndex uint8, value string) {
		original := operations[int(operationIndex)%len(operations)]
		fields := slices.Sorted(maps.Keys(loadContract(t).GetPayloadSchema(original["op"].(string)).Properties))
		for _, field := range append(fields, "unknownField") {
			operation, payload := maps.Clone(original), maps.Clone(original["payload"].(object))
			operation["id"], operation["payload"], payload["id"] = uuid.New(), payload, uuid.New()
			payload[field] = convertToJSON(value)
			requireNoServerError(t, shop.Admin.BindTest(t).Post("/outbox", operation))
		}
	})
}

// FuzzImportField adds one field to a row that is valid for every kind of import.
func FuzzImportField(f *testing.F) {
	shop := apitest.NewShop(f)
	for _, field := range []string{"year", "Year", "hours", "takenAt", "unit", "UNIT", "priceCents", "paymentTermsDays"} {
		for _, value := range edgeValues {
			f.Add(field, value)
		}
	}

	f.Fuzz(func(t *testing.T, field, value string) {
		key := uuid.NewString()
		row := object{"unitNumber": key, "name": key, "partNumber": key, "hours": 1}
		row[field] = convertToJSON(value)
		for _, kind := range slices.Sorted(maps.Keys(loadContract(t).GetSchema("ImportRowSchemas").Properties)) {
			batch := object{"kind": kind, "isDryRun": false, "offset": 0, "rows": []object{row}}
			requireNoServerError(t, shop.Admin.BindTest(t).Post("/imports", batch))
		}
	})
}

// convertToJSON treats text that is not JSON as a string.
func convertToJSON(text string) any {
	if json.Valid([]byte(text)) {
		return json.RawMessage(text)
	}
	return text
}

func listOperations(steps []step) (operations []object) {
	for _, current := range steps {
		if current.operation != nil {
			operations = append(operations, current.operation)
		}
	}
	return operations
}

// requireNoServerError allows 501, with which the server makes a newer app keep an op that it does not know yet.
func requireNoServerError(t *testing.T, response apitest.Response) {
	t.Helper()
	if response.Status != http.StatusNotImplemented {
		require.Less(t, response.Status, http.StatusInternalServerError, "body: %s", response.Body)
	}
}
