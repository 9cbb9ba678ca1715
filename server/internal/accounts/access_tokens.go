package accounts

import (
	"context"
	"errors"
	"fmt"
	"time"

	"github.com/golang-jwt/jwt/v5"
	"github.com/google/uuid"
	"github.com/jackc/pgx/v5"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/database"
	"wrenchline/server/internal/openapi"
)

const (
	accessTokenLifetime = 15 * time.Minute
	accessTokenIssuer   = "wrenchline"
)

type accessClaims struct {
	jwt.RegisteredClaims
	CompanyID uuid.UUID `json:"companyId"`
	UserID    uuid.UUID `json:"userId"`
}

// AuthenticateToken verifies accessToken and reads the user's current role and active state.
func (a *Authenticator) AuthenticateToken(ctx context.Context, accessToken string) (database.Actor, error) {
	return a.resolveActor(ctx, accessToken, jwt.WithExpirationRequired(), jwt.WithIssuer(accessTokenIssuer), jwt.WithTimeFunc(a.DB.Now))
}

// RecheckToken repeats AuthenticateToken for a token that passed it earlier. It ignores expiry,
// because a socket outlives the token that opened it.
func (a *Authenticator) RecheckToken(ctx context.Context, accessToken string) (database.Actor, error) {
	return a.resolveActor(ctx, accessToken, jwt.WithoutClaimsValidation())
}

func (a *Authenticator) resolveActor(ctx context.Context, accessToken string, claimOptions ...jwt.ParserOption) (database.Actor, error) {
	var claims accessClaims
	_, err := jwt.ParseWithClaims(accessToken, &claims, func(*jwt.Token) (any, error) { return a.Secret, nil },
		append(claimOptions, jwt.WithValidMethods([]string{jwt.SigningMethodHS256.Name}))...)
	if err != nil || claims.IssuedAt == nil {
		return database.Actor{}, apperror.New(openapi.ErrorCodeUnauthorized, "access token is missing, invalid or expired")
	}

	actor := database.Actor{CompanyID: claims.CompanyID, UserID: claims.UserID}
	var isActive, isRevoked bool
	// The iat claim has a precision of one second.
	err = a.DB.QueryRow(ctx, `
		SELECT role, active, date_trunc('second', tokens_revoked_at) > $3 IS TRUE FROM users WHERE company_id = $1 AND id = $2`,
		actor.CompanyID, actor.UserID, claims.IssuedAt.Time).Scan(&actor.Role, &isActive, &isRevoked)
	switch {
	case errors.Is(err, pgx.ErrNoRows):
		return database.Actor{}, apperror.New(openapi.ErrorCodeUnauthorized, "access token matches no user")
	case err != nil:
		return database.Actor{}, fmt.Errorf("read role of user %s: %w", actor.UserID, err)
	case !isActive:
		return database.Actor{}, errAccountInactive
	case isRevoked:
		return database.Actor{}, apperror.New(openapi.ErrorCodeUnauthorized, "access token is revoked")
	}
	return actor, nil
}

// IssueAccessToken signs an access token for user.
func (a *Authenticator) IssueAccessToken(user openapi.User) (string, error) {
	return jwt.NewWithClaims(jwt.SigningMethodHS256, accessClaims{
		RegisteredClaims: jwt.RegisteredClaims{
			Issuer:    accessTokenIssuer,
			IssuedAt:  jwt.NewNumericDate(a.DB.Now()),
			ExpiresAt: jwt.NewNumericDate(a.DB.Now().Add(accessTokenLifetime)),
		},
		CompanyID: user.CompanyID,
		UserID:    user.ID,
	}).SignedString(a.Secret)
}
