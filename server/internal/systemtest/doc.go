// Package systemtest holds the tests that cover the whole API at once: access control, limits, fuzzing and upgrades.
//
// They share one scenario that uses every route and every operation. A new route or operation needs a
// step in the scenario and a row in expectations_test.go.
package systemtest
