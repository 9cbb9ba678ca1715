package database

import (
	"errors"
	"strings"

	"github.com/jackc/pgerrcode"
	"github.com/jackc/pgx/v5/pgconn"

	"wrenchline/server/internal/apperror"
	"wrenchline/server/internal/openapi"
)

// IsConstraintViolation reports whether err was caused by the named constraint or unique index.
func IsConstraintViolation(err error, constraintName string) bool {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	return ok && pgError.ConstraintName == constraintName
}

// translateConstraintError converts the violations that a client's ids and numbers can cause into coded errors.
func translateConstraintError(err error) error {
	pgError, ok := errors.AsType[*pgconn.PgError](err)
	switch {
	case !ok:
		return err
	case pgError.Code == pgerrcode.UniqueViolation && strings.HasSuffix(pgError.ConstraintName, "_pkey"):
		return apperror.NewField(openapi.ErrorCodeDuplicateID, "id", "id belongs to an existing record")
	case pgError.Code == pgerrcode.ForeignKeyViolation:
		field := getForeignKeyField(pgError.ConstraintName)
		return apperror.NewField(openapi.ErrorCodeNotFound, field, "%s matches no record", field)
	case pgError.Code == pgerrcode.NumericValueOutOfRange:
		return apperror.New(openapi.ErrorCodeFieldOutOfRange, "a computed value exceeds its column's range")
	default:
		return err
	}
}

// getForeignKeyField maps PostgreSQL's default name jobs_company_id_machine_id_fkey to machineId.
func getForeignKeyField(constraintName string) string {
	_, column, _ := strings.Cut(strings.TrimSuffix(constraintName, "_fkey"), "_company_id_")
	words := strings.FieldsFunc(column, func(character rune) bool { return character == '_' })
	for index := 1; index < len(words); index++ {
		words[index] = strings.ToUpper(words[index][:1]) + words[index][1:]
	}
	return strings.Join(words, "")
}
