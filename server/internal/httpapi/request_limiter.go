package httpapi

import (
	"sync"

	"github.com/google/uuid"
	"golang.org/x/time/rate"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

// RequestLimiter bounds the rate of each user's requests to one process.
type RequestLimiter struct {
	RequestsPerSecond rate.Limit
	BurstSize         int
	// limiters maps a user id to its *rate.Limiter.
	limiters sync.Map
}

// NewRequestLimiter returns limits that a phone sending a week's work, one request at a time, does not reach.
func NewRequestLimiter() *RequestLimiter {
	return &RequestLimiter{RequestsPerSecond: 500, BurstSize: 5000}
}

func (l *RequestLimiter) admitRequest(userID uuid.UUID) error {
	limiter, _ := l.limiters.LoadOrStore(userID, rate.NewLimiter(l.RequestsPerSecond, l.BurstSize))
	if !limiter.(*rate.Limiter).Allow() {
		return apperror.New(openapi.ErrorCodeRateLimited, "user exceeds %v requests per second", l.RequestsPerSecond)
	}
	return nil
}
