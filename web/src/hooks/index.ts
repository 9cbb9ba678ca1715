export { useApiMutation } from './useApiMutation';
export { useApiQuery } from './useApiQuery';
export { useDateParam } from './useDateParam';
export { useNewId } from './useNewId';
export { useOperation } from './useOperation';
export { useRecordSave } from './useRecordSave';
export { useCompany, useCurrentUser, useFormatters, useSession } from './useSession';
export { useUrlParams } from './useUrlParams';
export { useUsers } from './useUsers';
