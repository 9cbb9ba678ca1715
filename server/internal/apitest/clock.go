package apitest

import (
	"sync/atomic"
	"time"
)

// Clock is a server clock that moves only when the test moves it.
type Clock struct {
	unixNanoseconds atomic.Int64
}

// Now returns the current time of the clock.
func (c *Clock) Now() time.Time {
	return time.Unix(0, c.unixNanoseconds.Load()).UTC()
}

// SetTime moves the clock to now.
func (c *Clock) SetTime(now time.Time) {
	c.unixNanoseconds.Store(now.UnixNano())
}

// AdvanceTime moves the clock forward by duration.
func (c *Clock) AdvanceTime(duration time.Duration) {
	c.unixNanoseconds.Add(int64(duration))
}
